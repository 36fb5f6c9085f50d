import type { Language } from '../schemas/analysis.ts';
import type { FinancialPeriod } from '../schemas/financialPeriod.ts';
import type { Offering } from '../schemas/offering.ts';
import {
  formatAmount,
  formatPercent,
  formatPeriod,
  formatPrice,
  formatRatio,
  formatShareCount,
} from './formatFigures.ts';

export type AnalysisSource = Pick<
  Offering,
  | 'name'
  | 'market'
  | 'industry'
  | 'brokerages'
  | 'offeredShareCount'
  | 'priceBandLow'
  | 'priceBandHigh'
  | 'finalPrice'
  | 'competitionRate'
  | 'lockupRate'
> & {
  businessSummary: string | null;
  /** Oldest first. */
  financialPeriods: FinancialPeriod[];
};

export type PricePosition = 'aboveBand' | 'topOfBand' | 'withinBand' | 'bottomOfBand' | 'belowBand';

export interface PeriodFacts {
  period: string;
  isInterim: boolean;
  revenue: string | null;
  /** Set only for a full year that follows a full year. */
  revenueChange: 'increased' | 'decreased' | null;
  operatingIncome: string | null;
  netIncome: string | null;
}

/** Everything that a model may state. Figures are formatted and comparisons are made; null is unknown. */
export interface AnalysisFacts {
  name: string;
  market: string;
  industry: string | null;
  businessSummary: string | null;
  brokerages: string[];
  offeredShares: string | null;
  priceBand: string | null;
  finalPrice: string | null;
  finalPricePosition: PricePosition | null;
  competitionRate: string | null;
  lockupRate: string | null;
  /** Oldest first. */
  financialPeriods: PeriodFacts[];
}

const KOREAN_MARKET_NAMES = { KOSPI: '코스피', KOSDAQ: '코스닥', KONEX: '코넥스' };

function formatPriceBand({ priceBandLow, priceBandHigh }: AnalysisSource, language: Language): string | null {
  if (priceBandLow === null || priceBandHigh === null) return null;
  if (priceBandLow === priceBandHigh) return formatPrice(priceBandLow, language);
  const separator = language === 'ko' ? '~' : ' to ';
  return `${formatPrice(priceBandLow, language)}${separator}${formatPrice(priceBandHigh, language)}`;
}

function getPricePosition({ finalPrice, priceBandLow, priceBandHigh }: AnalysisSource): PricePosition | null {
  if (finalPrice === null || priceBandLow === null || priceBandHigh === null) return null;
  if (finalPrice > priceBandHigh) return 'aboveBand';
  if (finalPrice < priceBandLow) return 'belowBand';
  if (priceBandLow === priceBandHigh) return null;
  if (finalPrice === priceBandHigh) return 'topOfBand';
  return finalPrice === priceBandLow ? 'bottomOfBand' : 'withinBand';
}

function getRevenueChange(period: FinancialPeriod, periods: FinancialPeriod[]): PeriodFacts['revenueChange'] {
  const previousYear = periods.find(
    ({ fiscalYear, monthCount }) => fiscalYear === period.fiscalYear - 1 && monthCount === 12,
  );
  const previousRevenue = previousYear?.revenue ?? null;
  if (period.monthCount < 12 || period.revenue === null || previousRevenue === null) return null;
  if (period.revenue === previousRevenue) return null;
  return period.revenue > previousRevenue ? 'increased' : 'decreased';
}

export function buildAnalysisFacts(source: AnalysisSource, language: Language): AnalysisFacts {
  const formatNullable = (
    value: number | null,
    formatValue: (value: number, language: Language) => string,
  ): string | null => (value === null ? null : formatValue(value, language));

  return {
    name: source.name,
    market: language === 'ko' ? KOREAN_MARKET_NAMES[source.market] : source.market,
    industry: source.industry,
    businessSummary: source.businessSummary,
    brokerages: source.brokerages,
    offeredShares: formatNullable(source.offeredShareCount, formatShareCount),
    priceBand: formatPriceBand(source, language),
    finalPrice: formatNullable(source.finalPrice, formatPrice),
    finalPricePosition: getPricePosition(source),
    competitionRate: formatNullable(source.competitionRate, formatRatio),
    lockupRate: formatNullable(source.lockupRate, formatPercent),
    financialPeriods: source.financialPeriods.map((period) => ({
      period: formatPeriod(period, language),
      isInterim: period.monthCount < 12,
      revenue: formatNullable(period.revenue, formatAmount),
      revenueChange: getRevenueChange(period, source.financialPeriods),
      operatingIncome: formatNullable(period.operatingIncome, formatAmount),
      netIncome: formatNullable(period.netIncome, formatAmount),
    })),
  };
}
