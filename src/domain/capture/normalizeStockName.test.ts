import { normalizeStockName } from './normalizeStockName';

describe('normalizeStockName', () => {
  it.each([
    ['㈜ 누리 셀', '누리셀 주식회사'],
    ['누리셀 보통주', '누리셀'],
    ['누리셀(A900123)', '누리셀'],
    ['0052K0 누리셀', '누리셀'],
    ['누리셀(코스닥, 900123)', '누리셀'],
    ['누리셀(구.누리약품)', '누리셀'],
    ['NR C&S', '엔알씨앤에스'],
    ['BNK제7호스팩', '비엔케이기업인수목적7호'],
  ])('gives %s and %s the same key', (name, otherName) => {
    expect(normalizeStockName(name)).toBe(normalizeStockName(otherName));
  });

  it.each([
    ['누리셀', '누리셀바이오'],
    ['누리셀', '누리셀(우)'],
    ['교보2호스팩', '교보21호스팩'],
  ])('gives %s and %s different keys', (name, otherName) => {
    expect(normalizeStockName(name)).not.toBe(normalizeStockName(otherName));
  });
});
