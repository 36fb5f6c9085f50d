import type { FinancialPeriod } from '../schemas/financialPeriod.ts';
import { getSectionBlocks, removeWhitespace, type Block, type FilingDocument } from './filingDocument.ts';
import { readIncomeTable } from './readIncomeTable.ts';
import { parseSignedNumber } from './table.ts';

const UNITS_IN_KRW = new Map([
  ['원', 1],
  ['천원', 1e3],
  ['백만원', 1e6],
  ['억원', 1e8],
]);
const UNIT_CAPTION = /(?:단위[:：]|[([]단위[:：]?)([^,)\]/]+)/g;
const STATEMENT_HEADING = /요약.{0,6}(재무|손익)|(연결|별도|개별)(재무|포괄|손익|기준)/;

/** Returns a paragraph's text, or the cells of a table's rows that have no amounts. */
function getCaptions(block: Block): string[] {
  if (block.kind !== 'table') return [removeWhitespace(block.text)];
  return block.table
    .filter((row) => row.every((text) => parseSignedNumber(text) === null))
    .flat()
    .filter((text) => !/주당.*단위/.test(text));
}

/** Reads 요약재무정보: the consolidated figures if there are any, otherwise the first income table. */
export function extractFinancialPeriods(document: FilingDocument): FinancialPeriod[] {
  let unitInKrw: number | undefined;
  let isConsolidated = false;
  let firstPeriods: FinancialPeriod[] = [];

  for (const block of getSectionBlocks(document, /요약(연결)?재무정보$/)) {
    // A unit or heading applies to every table up to the next one.
    for (const caption of getCaptions(block)) {
      const unit = [...caption.matchAll(UNIT_CAPTION)].at(-1)?.[1];
      if (unit) unitInKrw = UNITS_IN_KRW.get(unit);
      const isHeading = STATEMENT_HEADING.test(caption) && !caption.endsWith('다.');
      if (isHeading) isConsolidated = caption.includes('연결');
    }
    if (block.kind !== 'table' || unitInKrw === undefined) continue;

    const periods = readIncomeTable(block.table, unitInKrw);
    if (isConsolidated && periods.length > 0) return periods;
    if (firstPeriods.length === 0) firstPeriods = periods;
  }
  return firstPeriods;
}
