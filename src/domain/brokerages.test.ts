import { findKnownBrokerage, toCanonicalBrokerage } from './brokerages';

describe('toCanonicalBrokerage', () => {
  it.each([
    ['하이투자증권', 'iM증권'],
    ['nh 투자증권', 'NH투자증권'],
    ['ＫＢ증권', 'KB증권'],
  ])('maps %s to %s', (name, expectedName) => {
    expect(toCanonicalBrokerage(name)).toBe(expectedName);
  });

  it('only trims an unknown name', () => {
    expect(toCanonicalBrokerage(' 샘플 증권 ')).toBe('샘플 증권');
  });
});

describe('findKnownBrokerage', () => {
  it('returns undefined for a stock name that starts like a brokerage', () => {
    expect(findKnownBrokerage('대신정보통신')).toBeUndefined();
  });
});
