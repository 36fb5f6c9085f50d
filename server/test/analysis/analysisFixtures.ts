import type { AnalysisSource } from '../../src/analysis/buildAnalysisFacts.ts';

export function buildSource(overrides: Partial<AnalysisSource> = {}): AnalysisSource {
  return {
    name: '가나바이오',
    market: 'KOSDAQ',
    industry: '의약품 제조업',
    brokerages: ['샘플증권'],
    offeredShareCount: 2_000_000,
    priceBandLow: 10_000,
    priceBandHigh: 12_000,
    finalPrice: 12_000,
    competitionRate: 812.4,
    lockupRate: 21.75,
    businessSummary: '당사는 진단 시약을 만들어 15개국에 수출합니다.',
    financialPeriods: [
      { fiscalYear: 2024, monthCount: 12, revenue: 18e9, operatingIncome: -7.9e9, netIncome: -8.1e9 },
      { fiscalYear: 2025, monthCount: 12, revenue: 24e9, operatingIncome: -3.4e9, netIncome: 1.25e9 },
      { fiscalYear: 2026, monthCount: 6, revenue: 13e9, operatingIncome: 5e8, netIncome: null },
    ],
    ...overrides,
  };
}
