import { parseMessage } from './parseMessage';

function parseFields(fields: string) {
  return parseMessage(`[교보증권] 공모주 배정 안내\n종목명: 누리셀\n${fields}`);
}

describe('the allotted quantity', () => {
  it.each([
    ['after the subscribed quantity', '청약주식수: 70주\n배정주식수: 4주', 4],
    ['as 균등 + 비례', '배정수량(균등): 1주\n배정수량(비례): 3주', 4],
    ['as the total before its parts', '배정수량: 5주 (균등 2주, 비례 3주)', 5],
    ['below its label', '■ 청약수량\n30주\n■ 배정수량\n2주', 2],
    ['without a unit', '배정주수: 1,700\n환불금: 96,000', 1_700],
    ['in units of 만', '배정수량: 1만 2,500주', 12_500],
    ['in full-width digits', '배 정 수 량 ： ２５ 주', 25],
    ['after a circled list number', '① 청약 200주\n② 배정 6주', 6],
    ['in a table', '청약수량 | 배정수량\n------\n40 | 5\n', 5],
    ['in a pair of values', '청약수량/배정수량: 20주/3주', 3],
    ['in prose', '청약하신 300주에 대하여 9주가 배정되었습니다.', 9],
    ['without a label after a completed allocation', '배정이 완료되었습니다.\n수량: 8주', 8],
    ['beside the unallotted quantity', '미배정수량: 47주\n배정수량: 3주', 3],
    ["beside the offering's total", '일반청약자 배정수량: 300,000주\n배정수량: 3주', 3],
    ['before a conditional footnote', '배정수량: 3주\n※ 배정수량이 0주인 경우 전액 환불됩니다.', 3],
    ['before a promotion of other products', '배정수량: 3주\n환불금은 채권, ELS로 운용해 보세요.', 3],
    ['when no additional payment is due', '배정수량: 3주\n추가납입금액: 0원', 3],
  ])('is read %s', (_description, fields, expectedQuantity) => {
    expect(parseFields(fields)).toMatchObject({ quantity: expectedQuantity, reviewReason: null });
  });

  it.each(['배정수량: 없음', '배정결과: 미배정\n환불금: 60,000원', '추첨에서 배정되지 않았어요.'])(
    'is zero in "%s"',
    (fields) => {
      expect(parseFields(fields)).toMatchObject({ quantity: 0, reviewReason: null });
    },
  );
});

describe('the review reason', () => {
  it.each([
    ['truncated', 'a cut-off number', '배정수량: 3…'],
    ['truncated', 'a cut-off second part', '균등배정: 1주\n비례…'],
    ['missingField', 'a final number without a unit', '배정수량: 3'],
    ['missingField', 'one part alone', '균등배정: 1주'],
    ['missingField', 'a share count that can be the subscription', '수량: 80주'],
    ['missingField', 'an amount', '배정: 36,000\n환불: 24,000'],
    ['provisional', 'an expected quantity', '배정예정수량: 3주'],
    ['provisional', 'a remark after the quantity', '배정수량: 3주(예정)'],
    ['provisional', 'an outstanding payment', '배정수량: 12주\n부족금액을 입금하셔야 확정됩니다.'],
    ['ambiguous', 'a decimal', '배정수량: 1.5주'],
    ['ambiguous', 'a range', '배정수량: 1~2주'],
    ['ambiguous', 'a negative number', '배정수량: -3주'],
    ['ambiguous', 'an unexplained share count', '배정수량: 3주 → 2주'],
    ['ambiguous', 'parts that differ from the total', '균등 1주, 비례 2주, 합계 4주'],
    ['ambiguous', 'more shares than were subscribed', '청약수량: 10주\n배정수량: 40주'],
    ['ambiguous', 'two equal results', '배정수량: 2주\n배정수량: 2주'],
    ['ambiguous', 'two stocks', '배정수량: 2주\n종목명: 한빛소재'],
    ['ambiguous', 'two accounts', '계좌: 11-**-1, 22-**-2\n배정수량: 2주'],
  ])('is %s for %s', (expectedReason, _description, fields) => {
    expect(parseFields(fields)?.reviewReason).toBe(expectedReason);
  });
});

describe('a message that is not an IPO result', () => {
  it.each([
    ['a receipt', '누리셀 청약이 접수되었습니다.\n청약수량: 20주\n배정수량: 0주'],
    ['a schedule', '공모주 청약 일정\n누리셀 균등배정 150,000주, 비례배정 150,000주'],
    ['an estimate', '누리셀 청약 경쟁률 안내\n균등배정 예상 2주'],
    ['an advert', '(광고) 누리셀 공모주 2주 배정!'],
    ['a rights offering', '청약 배정 안내\n종목명: 누리셀\n배정수량: 10주\n구분: 유상증자'],
    ['a bond', '회사채 공모 배정 안내\n배정수량: 1,000\n'],
    ['a message without 공모 or 청약', '종목명: 누리셀\n배정수량: 10주'],
  ])('is not parsed: %s', (_description, text) => {
    expect(parseMessage(text)).toBeNull();
  });
});

describe('the account', () => {
  it('is read in its masked form', () => {
    expect(parseFields('계좌번호: 270-**-**1234\n배정수량: 1주')?.maskedAccount).toBe('270-**-**1234');
  });

  it('is masked when it arrives in full', () => {
    expect(parseFields('계좌번호: 270-55-001234\n배정수량: 1주')?.maskedAccount).toBe('*******1234');
  });

  it('is not the bank account for the refund', () => {
    expect(parseFields('배정수량: 1주\n환불계좌: 110-***-4455')?.maskedAccount).toBeNull();
  });
});
