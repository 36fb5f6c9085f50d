import { findHeadingBrokerage, findSenderBrokerage } from './sender';

describe('findSenderBrokerage', () => {
  it.each([
    ['교보증권', '교보증권'],
    ['하나금융투자 알림톡', '하나증권'],
    ['한국투자증권(뱅키스)', '한국투자증권'],
    ['[유화증권] 청약 결과 안내', '유화증권'],
  ])('reads the title %s as %s', (title, expectedBrokerage) => {
    expect(findSenderBrokerage(title)).toBe(expectedBrokerage);
  });

  it.each(['동생', '교보증권 담당자', '[교보증권] 동생', '동생(교보증권)', '동생교보증권', ''])(
    'rejects the title "%s"',
    (title) => {
      expect(findSenderBrokerage(title)).toBeNull();
    },
  );

  it('rejects a sender in a group chat', () => {
    expect(findSenderBrokerage('교보증권', '공모주 모임')).toBeNull();
  });
});

describe('findHeadingBrokerage', () => {
  it('reads a self-introduction', () => {
    expect(findHeadingBrokerage('안녕하세요 유진증권입니다.')).toBe('유진투자증권');
  });

  it('does not read a stock name', () => {
    expect(findHeadingBrokerage('종목명: 한양증권')).toBeNull();
  });
});
