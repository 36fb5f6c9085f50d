import { describe, expect, it } from 'vitest';
import { buildAnalysisFacts } from '../../src/analysis/buildAnalysisFacts.ts';
import { formatAmount } from '../../src/analysis/formatFigures.ts';
import { buildSource } from './analysisFixtures.ts';

describe('buildAnalysisFacts', () => {
  it('formats figures in Korean', () => {
    expect(buildAnalysisFacts(buildSource(), 'ko')).toMatchObject({
      offeredShares: '2,000,000주',
      priceBand: '10,000원~12,000원',
      finalPrice: '12,000원',
      competitionRate: '812.4:1',
      lockupRate: '21.75%',
    });
  });

  it('formats figures in English', () => {
    expect(buildAnalysisFacts(buildSource(), 'en')).toMatchObject({
      offeredShares: '2,000,000 shares',
      priceBand: '₩10,000 to ₩12,000',
    });
  });

  it.each([
    [13_000, 'aboveBand'],
    [12_000, 'topOfBand'],
    [11_000, 'withinBand'],
    [10_000, 'bottomOfBand'],
    [9000, 'belowBand'],
  ])('classifies a finalPrice of %i as %s', (finalPrice, expectedPosition) => {
    expect(buildAnalysisFacts(buildSource({ finalPrice }), 'ko').finalPricePosition).toBe(expectedPosition);
  });

  it('compares revenue only between full years', () => {
    expect(buildAnalysisFacts(buildSource(), 'ko').financialPeriods).toMatchObject([
      { period: '2024년', revenueChange: null },
      { period: '2025년', revenueChange: 'increased' },
      { period: '2026년 상반기', revenueChange: null },
    ]);
  });
});

describe('formatAmount', () => {
  it.each([
    [0, '0원', '₩0'],
    [53_000_000, '5,300만원', '₩53 million'],
    [99_999_999, '1억원', '₩100 million'],
    [-3_359_000_000, '-33.6억원', '-₩3.36 billion'],
    [24_000_000_000, '240억원', '₩24 billion'],
    [999_990_000_000, '1조원', '₩1 trillion'],
    [1_234_500_000_000, '1조 2,345억원', '₩1.23 trillion'],
  ])('writes %i as %s and %s', (amount, expectedKorean, expectedEnglish) => {
    expect([formatAmount(amount, 'ko'), formatAmount(amount, 'en')]).toEqual([
      expectedKorean,
      expectedEnglish,
    ]);
  });
});
