import { buildOffering } from '../../../test/buildOffering';
import { NOW } from '../../../test/builders';
import { MAX_PASTE_LENGTH, parsePastedMessage } from './parsePastedMessage';

const SMS = '[Web발신]\n[한투] 가나바이오 공모주 배정수량: 4주';

function parseText(text: string, now = NOW) {
  return parsePastedMessage(text, [buildOffering()], now);
}

describe('parsePastedMessage', () => {
  it('reads an SMS', () => {
    expect(parseText(SMS)).toEqual({
      status: 'parsed',
      offeringId: 'o_101',
      stockName: '가나바이오',
      brokerage: '한국투자증권',
      quantity: 4,
    });
  });

  it('reads a brokerage that starts the SMS without brackets', () => {
    expect(parseText('[Web발신]\n교보증권 공모주 가나바이오 4주 배정')).toMatchObject({
      brokerage: '교보증권',
    });
  });

  it('matches a message older than 14 days', () => {
    expect(parseText(SMS, new Date('2027-01-05T00:00:00Z'))).toMatchObject({ offeringId: 'o_101' });
  });

  it('prefers the recent one of two offerings with the same name', () => {
    const offerings = [buildOffering({ id: 'o_old', subEnd: '2025-03-04' }), buildOffering()];

    expect(parsePastedMessage(SMS, offerings, NOW)).toMatchObject({ offeringId: 'o_101' });
  });

  it('returns the name of a stock outside the catalogue', () => {
    expect(parseText('공모주 배정\n종목명: 한빛소재\n배정수량: 4주')).toMatchObject({
      offeringId: null,
      stockName: '한빛소재',
    });
  });

  it('accepts a final number without a unit', () => {
    expect(parseText('가나바이오 공모주 배정수량: 14')).toMatchObject({ quantity: 14 });
  });

  it('leaves the quantity of a cancelled allocation empty', () => {
    expect(parseText(`${SMS}\n위 배정은 취소되었습니다.`)).toMatchObject({
      status: 'parsed',
      quantity: null,
    });
  });

  it('reports a zero allocation', () => {
    expect(parseText('가나바이오 공모주 배정수량: 0주')).toEqual({ status: 'zeroAllocation' });
  });

  it.each(['', '내일 점심 어때?', '매도체결 가나바이오 3주 20,000원'])('does not recognize "%s"', (text) => {
    expect(parseText(text)).toEqual({ status: 'unrecognized' });
  });

  it('accepts text of the maximum length', () => {
    expect(parseText(SMS.padEnd(MAX_PASTE_LENGTH)).status).toBe('parsed');
  });

  it('refuses longer text', () => {
    expect(parseText(SMS.padEnd(MAX_PASTE_LENGTH + 1))).toEqual({ status: 'tooLong' });
  });
});
