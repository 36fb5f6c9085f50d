import { getSectionBlocks, type FilingDocument } from './filingDocument.ts';

const MAX_SUMMARY_LENGTH = 500;
const SENTENCE_BOUNDARY = /(?<=다\.)\s*/;
const COMPANY_SUBJECT = /(당사|연결회사|연결실체)는/;
const NOTE_OR_CROSS_REFERENCE = /^(※|\*|\(?주\d*\))|(다음|아래)[과와] 같습니다\.$|바랍니다\.$/;

/** Returns the opening sentences of 사업의 개요, without headings, notes and tables. */
export function extractBusinessSummary(document: FilingDocument): string | null {
  const prose = getSectionBlocks(document, /사업의개요$/)
    .flatMap((block) => (block.kind === 'paragraph' ? block.text.split(SENTENCE_BOUNDARY) : []))
    .filter((sentence) => sentence.endsWith('다.') && !NOTE_OR_CROSS_REFERENCE.test(sentence));
  // The section can open with a description of the industry.
  const firstIndex = prose.findIndex((sentence) => COMPANY_SUBJECT.test(sentence));

  let summary = '';
  for (const sentence of prose.slice(Math.max(firstIndex, 0))) {
    if (summary.length + sentence.length > MAX_SUMMARY_LENGTH) break;
    summary += `${sentence} `;
  }
  return summary.trim() || null;
}
