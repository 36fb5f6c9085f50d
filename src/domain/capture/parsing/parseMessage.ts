import { normalizeStockName } from '../normalizeStockName';
import { findHeadingBrokerage } from '../sender';
import { isResultCutOff } from './clauses';
import { expandTables } from './expandTables';
import { listCandidateNameKeys } from './findUnknownWords';
import { normalizeText } from './messageText';
import { parseAllocation } from './parseAllocation';
import type { ParsedContent, ParsedMessage } from './parsedMessage';
import { parseSale } from './parseSale';
import { readMaskedAccounts, readOrderNumber } from './readIdentifiers';
import { readLabelledNames } from './readStockNames';

// Korean law requires this mark at the start of a commercial message.
const ADVERT_MARK = /[([] ?광고 ?[)\]]/;

/** Signs of an unfinished result that consist only of known words and punctuation. */
const PARTIAL_RESULT_MARKS = [
  /\d ?주 ?~/, // An open range
  /(?:안내|결과|주) ?\(1\/\d\)|^\(1\/\d\)/m, // The first of several messages
  /배정 ?신청 ?안내/, // An application for an allocation
  /비고 ?: ?\d차/, // One of several rounds
];

function parseContent(text: string, brokerage: string | null): ParsedContent | null {
  const allocation = parseAllocation(text);
  const sale = parseSale(text, brokerage);
  if (!allocation || !sale) return allocation ?? sale;
  if (sale.quantity === null) return allocation;
  return allocation.quantity === null ? sale : { ...allocation, reviewReason: 'ambiguous' };
}

/**
 * Reads an allocation result or a sell execution, and returns null for any other text.
 * `senderBrokerage` selects the sale override when the text has no heading.
 */
export function parseMessage(rawText: string, senderBrokerage: string | null = null): ParsedMessage | null {
  const text = expandTables(normalizeText(rawText));
  const brokerage = findHeadingBrokerage(text);
  const content = parseContent(text, senderBrokerage ?? brokerage);
  if (!content || ADVERT_MARK.test(content.statement)) return null;

  const names = readLabelledNames(text);
  const labelledNameKeys = [...new Set(names.map(({ name }) => normalizeStockName(name)))];
  const accounts = readMaskedAccounts(text);
  const isNameCutOff = names.some(({ isCutOff }) => isCutOff);
  const isPartial = PARTIAL_RESULT_MARKS.some((mark) => mark.test(text));

  let { reviewReason } = content;
  if (isNameCutOff || isResultCutOff(text, content.statement)) reviewReason = 'truncated';
  else if (labelledNameKeys.length > 1 || accounts.length > 1 || isPartial) reviewReason = 'ambiguous';

  const nameKeys = names.length > 0 ? labelledNameKeys : listCandidateNameKeys(content);
  return {
    ...content,
    text,
    reviewReason,
    stockName: names[0]?.name ?? null,
    // The start of one issuer's name can be the whole name of another.
    nameKeys: isNameCutOff ? [] : nameKeys,
    brokerage,
    maskedAccount: accounts[0] ?? null,
    orderNumber: readOrderNumber(text),
  };
}
