import { parseUnsignedNumber, RATIO_SUFFIX_PATTERN } from '../lib/numberText.ts';
import type { FilingDocument } from './filingDocument.ts';
import { COMPETITION_RATE_LABEL, findParticipationTotal } from './participationTable.ts';

export function extractCompetitionRate(document: FilingDocument): number | null {
  const total = findParticipationTotal(document, COMPETITION_RATE_LABEL);
  return parseUnsignedNumber(total?.replace(RATIO_SUFFIX_PATTERN, ''));
}
