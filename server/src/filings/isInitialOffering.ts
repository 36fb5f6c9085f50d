import { getTables, type FilingDocument } from './filingDocument.ts';
import { findColumnIndexes, findRow, type Table } from './table.ts';

const METHOD_HEADER = /^모집(\(매출\))?방법$/;
const RIGHTS_METHOD = /주주배정|주주우선/;
const SHAREHOLDER_SUBSCRIPTION_LABEL = /^구주주청약/;
const CAPITAL_INCREASE_TERMS = /유상증자|주주배정|신주인수권증서/;
const INITIAL_OFFERING_TERMS = /수요예측|신규상장|상장예비심사/;

function describesRightsOffering(table: Table): boolean {
  const methods = findColumnIndexes(table[0], METHOD_HEADER).map((index) => table[1]?.[index] ?? '');
  return (
    methods.some((method) => RIGHTS_METHOD.test(method)) ||
    findRow(table, SHAREHOLDER_SUBSCRIPTION_LABEL) !== undefined
  );
}

/** A rights offering has the same document name as an IPO, so the content decides. */
export function isInitialOffering(document: FilingDocument): boolean {
  if (document.documentName.includes('채무증권')) return false;
  if (getTables(document).some(describesRightsOffering)) return false;
  // An IPO statement also lists the issuer's past capital increases.
  return (
    INITIAL_OFFERING_TERMS.test(document.compactText) || !CAPITAL_INCREASE_TERMS.test(document.compactText)
  );
}
