import { describe, expect, it } from 'vitest';
import { isInitialOffering } from '../../src/filings/isInitialOffering.ts';
import { buildDocument, buildTable } from './filingFixtures.ts';

describe('isInitialOffering', () => {
  it('accepts an IPO statement that lists past capital increases', () => {
    const history = buildTable('일자|발행 형태', '2022.03.02|유상증자(주주배정)');
    expect(isInitialOffering(buildDocument('<P>수요예측을 실시합니다.</P>', history))).toBe(true);
  });

  it('rejects a rights offering that mentions the past listing', () => {
    const terms = buildTable('증권의 종류|모집(매출)방법', '보통주|주주배정 후 실권주 일반공모');
    expect(isInitialOffering(buildDocument(terms, '<P>2021년에 신규상장했습니다.</P>'))).toBe(false);
  });

  it('rejects a public capital increase of a listed company', () => {
    expect(isInitialOffering(buildDocument('<P>일반공모 유상증자를 결의했습니다.</P>'))).toBe(false);
  });

  it('rejects a bond issue with a demand forecast', () => {
    const document = {
      ...buildDocument('<P>수요예측을 실시합니다.</P>'),
      documentName: '증권신고서(채무증권)',
    };
    expect(isInitialOffering(document)).toBe(false);
  });
});
