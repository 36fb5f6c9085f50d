import type { FilingDocument } from './filingDocument.ts';
import { COMPETITION_RATE_LABEL, findParticipationTotal } from './participationTable.ts';
import { parseUnsignedNumber } from './table.ts';

export function extractCompetitionRate(document: FilingDocument): number | null {
  const total = findParticipationTotal(document, COMPETITION_RATE_LABEL);
  return parseUnsignedNumber(total?.replace(/[:대]1$/, ''));
}
