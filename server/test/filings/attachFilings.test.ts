import { describe, expect, it } from 'vitest';
import { collectFilingFacts, type AttachableOffering } from '../../src/filings/attachFilings.ts';
import type { FilingFacts } from '../../src/filings/filing.ts';
import { CORP_CODE } from './filingFixtures.ts';

const offering = {
  id: 'first',
  corpCode: CORP_CODE,
  subStart: '2026-08-31',
  subEnd: '2026-09-01',
  filingReceiptNumber: null,
};
const refiledOffering = { ...offering, id: 'second', subStart: '2026-10-12', subEnd: '2026-10-13' };

function buildFiling(filingDate: string, facts: Partial<FilingFacts> = {}) {
  return {
    receiptNumber: `${filingDate.replaceAll('-', '')}000001`,
    filingDate,
    corpCode: CORP_CODE,
    isInitialOffering: true,
    facts: {
      finalPrice: null,
      competitionRate: null,
      lockupRate: null,
      businessSummary: null,
      financialPeriods: [],
      ...facts,
    },
  };
}

function getAttachedIds(offerings: AttachableOffering[], filingDate: string) {
  return [...collectFilingFacts(offerings, [buildFiling(filingDate)]).keys()];
}

describe('collectFilingFacts', () => {
  it('keeps earlier values when a later filing has none', () => {
    const facts = {
      finalPrice: 12_000,
      competitionRate: 812.4,
      lockupRate: 0,
      businessSummary: '당사는 진단 시약을 만듭니다.',
      financialPeriods: [{ fiscalYear: 2025, monthCount: 12, revenue: 9, operatingIncome: 2, netIncome: 1 }],
    };
    const filings = [buildFiling('2026-08-27', facts), buildFiling('2026-09-04')];
    expect(collectFilingFacts([offering], filings).get('first')).toEqual(facts);
  });

  it('takes the value of the latest filing whatever the input order', () => {
    const filings = [
      buildFiling('2026-08-28', { finalPrice: 12_000 }),
      buildFiling('2026-08-27', { finalPrice: 11_000 }),
    ];
    expect(collectFilingFacts([offering], filings).get('first')?.finalPrice).toBe(12_000);
  });

  it('ignores the filing of another issuer', () => {
    expect(getAttachedIds([{ ...offering, corpCode: '07654321' }], '2026-08-28')).toEqual([]);
  });

  it('ignores a rights offering', () => {
    const filing = { ...buildFiling('2026-08-28'), isInitialOffering: false };
    expect(collectFilingFacts([offering], [filing]).size).toBe(0);
  });

  it.each(['2025-08-28', '2029-03-02'])('ignores a filing of %s, far from the subscription', (filingDate) => {
    expect(getAttachedIds([offering], filingDate)).toEqual([]);
  });

  it.each([
    ['2026-08-28', 'first'],
    ['2026-09-01', 'second'],
    ['2026-10-16', 'second'],
  ])('attaches a filing of %s to the %s offering of its issuer', (filingDate, expectedId) => {
    expect(getAttachedIds([refiledOffering, offering], filingDate)).toEqual([expectedId]);
  });

  it('attaches a statement filed again before the withdrawn subscription to the new offering', () => {
    const offerings = [offering, { ...refiledOffering, filingReceiptNumber: '20260828000001' }];
    expect(getAttachedIds(offerings, '2026-08-28')).toEqual(['second']);
  });

  it('drops the final price of an abandoned schedule', () => {
    const filing = buildFiling('2026-08-28', { finalPrice: 12_000 });
    expect(collectFilingFacts([refiledOffering], [filing]).get('second')?.finalPrice).toBeNull();
  });
});
