import type { FinancialPeriod } from '../schemas/financialPeriod.ts';

/** A value is null when the filing lacks it or it cannot be read with certainty. */
export interface FilingFacts {
  /** KRW per share. */
  finalPrice: number | null;
  /** Institutional demand, as n in n:1. */
  competitionRate: number | null;
  /** Percent of the quantity that institutions requested. */
  lockupRate: number | null;
  businessSummary: string | null;
  /** Amounts in KRW; one period per fiscalYear, oldest first. */
  financialPeriods: FinancialPeriod[];
}

export interface Filing {
  receiptNumber: string;
  /** YYYY-MM-DD. */
  filingDate: string;
  corpCode: string;
  /** False for a rights offering or a bond issue. */
  isInitialOffering: boolean;
  facts: FilingFacts;
}
