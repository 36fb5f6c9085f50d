import { parseMessage } from './parseMessage';

it.each([
  ['an open range', '공모주 배정 안내\n종목명: 가나바이오\n배정수량: 3주~'],
  ['the first of two messages', '공모주 배정 안내 (1/2)\n종목명: 가나바이오\n배정수량: 3주'],
  ['an application', '공모주 배정 신청 안내\n종목명: 가나바이오\n배정수량: 3주'],
  ['a first round', '공모주 배정 안내\n종목명: 가나바이오\n배정수량: 3주\n비고: 1차'],
])('requests a review of %s', (_description, text) => {
  expect(parseMessage(text)?.reviewReason).toBe('ambiguous');
});

it('does not take a January date for a message number', () => {
  expect(
    parseMessage('공모주 배정 안내\n종목명: 가나바이오\n배정수량: 3주\n환불일(1/5)')?.reviewReason,
  ).toBeNull();
});
