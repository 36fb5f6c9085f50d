import { countDaysBetween } from '../lib/dates.ts';
import type { Offering } from '../schemas/offering.ts';
import type { Filing, FilingFacts } from './filing.ts';

export type AttachableOffering = Pick<
  Offering,
  'id' | 'corpCode' | 'subStart' | 'subEnd' | 'filingReceiptNumber'
>;

const MAX_DAYS_BEFORE_SUBSCRIPTION = 180;
const MAX_DAYS_AFTER_SUBSCRIPTION = 30;
// A demand forecast ends days before the subscription. An older result belongs to an abandoned schedule.
const MAX_DEMAND_RESULT_AGE_DAYS = 30;

function groupByCorpCode(offerings: readonly AttachableOffering[]): Map<string | null, AttachableOffering[]> {
  const groups = new Map<string | null, AttachableOffering[]>();
  for (const offering of offerings) {
    const group = groups.get(offering.corpCode) ?? [];
    group.push(offering);
    groups.set(offering.corpCode, group);
  }
  return groups;
}

function findOffering(issuerOfferings: AttachableOffering[], filing: Filing): AttachableOffering | undefined {
  const candidates = issuerOfferings
    .filter(
      ({ subStart, subEnd }) =>
        countDaysBetween(filing.filingDate, subStart) <= MAX_DAYS_BEFORE_SUBSCRIPTION &&
        countDaysBetween(subEnd, filing.filingDate) <= MAX_DAYS_AFTER_SUBSCRIPTION,
    )
    .sort((a, b) => a.subEnd.localeCompare(b.subEnd));
  // An issuer can file again before the withdrawn offering's subStart; the new statement supersedes it.
  const latestFiledIndex = candidates.findLastIndex(
    ({ filingReceiptNumber }) => filingReceiptNumber !== null && filingReceiptNumber <= filing.receiptNumber,
  );
  const currentCandidates = candidates.slice(Math.max(latestFiledIndex, 0));
  return currentCandidates.find(({ subStart }) => filing.filingDate <= subStart) ?? currentCandidates.at(-1);
}

function selectApplicableFacts({ filingDate, facts }: Filing, offering: AttachableOffering): FilingFacts {
  if (countDaysBetween(filingDate, offering.subStart) <= MAX_DEMAND_RESULT_AGE_DAYS) return facts;
  return { ...facts, finalPrice: null, competitionRate: null, lockupRate: null };
}

function mergeFacts(earlier: FilingFacts, later: FilingFacts): FilingFacts {
  return {
    finalPrice: later.finalPrice ?? earlier.finalPrice,
    competitionRate: later.competitionRate ?? earlier.competitionRate,
    lockupRate: later.lockupRate ?? earlier.lockupRate,
    businessSummary: later.businessSummary ?? earlier.businessSummary,
    financialPeriods: later.financialPeriods.length > 0 ? later.financialPeriods : earlier.financialPeriods,
  };
}

/** Returns the merged facts by offering id. An offering without filings has no entry. */
export function collectFilingFacts(
  offerings: readonly AttachableOffering[],
  filings: readonly Filing[],
): Map<string, FilingFacts> {
  const offeringsByCorpCode = groupByCorpCode(offerings);
  const orderedFilings = filings
    .filter((filing) => filing.isInitialOffering)
    .sort((a, b) => a.receiptNumber.localeCompare(b.receiptNumber));

  const factsByOfferingId = new Map<string, FilingFacts>();
  for (const filing of orderedFilings) {
    const offering = findOffering(offeringsByCorpCode.get(filing.corpCode) ?? [], filing);
    if (!offering) continue;
    const facts = selectApplicableFacts(filing, offering);
    const earlierFacts = factsByOfferingId.get(offering.id);
    factsByOfferingId.set(offering.id, earlierFacts ? mergeFacts(earlierFacts, facts) : facts);
  }
  return factsByOfferingId;
}
