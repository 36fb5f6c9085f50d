import { extractBusinessSummary } from './extractBusinessSummary.ts';
import { extractCompetitionRate } from './extractCompetitionRate.ts';
import { extractFinalPrice } from './extractFinalPrice.ts';
import { extractFinancialPeriods } from './extractFinancialPeriods.ts';
import { extractLockupRate } from './extractLockupRate.ts';
import type { FilingFacts } from './filing.ts';
import type { FilingDocument } from './filingDocument.ts';

export function extractFilingFacts(document: FilingDocument): FilingFacts {
  return {
    finalPrice: extractFinalPrice(document),
    competitionRate: extractCompetitionRate(document),
    lockupRate: extractLockupRate(document),
    businessSummary: extractBusinessSummary(document),
    financialPeriods: extractFinancialPeriods(document),
  };
}
