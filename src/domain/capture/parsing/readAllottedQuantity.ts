import { MAX_QUANTITY } from '../../allocation';
import { groupBy, sumBy } from '../../collections';
import { getQuantityRole, type QuantityRole } from './allocationLabels';
import { findNumbers, getCommonValue, mayBeCutOff, type NumberToken } from './findNumbers';
import { extractStatement } from './messageText';

/** `index` is the offset in the text of the last number or phrase that was read. */
export type QuantityReading =
  | { status: 'read'; quantity: number; index: number }
  | { status: 'incomplete' | 'conflicting'; index: number }
  | { status: 'absent' };

type TokenSelector = (...roles: QuantityRole[]) => NumberToken[];

/** The ways to state a zero allocation without a number. */
const NOTHING_ALLOTTED = new RegExp(
  [
    '미배정(?: ?(?:되었|되셨|됐|처리 ?되었|입니다|이에요))',
    '(?:결과|여부|수량) ?:? ?(?:미배정|낙첨|미당첨)(?![ 가-힣(:]|\\.\\.|$)',
    ': ?(?:미배정|낙첨|미당첨)$',
    '배정[을이]? ?(?:받지|되지) ?(?:못했|못하였|못하셨|않았|않으셨)',
    '배정(?:된|받은|받으신)? ?(?:주식|공모주|수량|물량|내역)?[이은가는]? ?:? ?없(?:습|어[요서 ]|음)',
    '(?:낙첨|탈락)(?:되었|되셨|됐|하셨|했)',
  ].join('|'),
);

/** Limits a statement that nothing was allotted to one of the two parts. */
const PARTIAL_ZERO = /비례|균등 ?배정[은는]/;

/** The same label twice means a second stock or account, even when the values are equal. */
function hasRepeatedLabel(tokens: NumberToken[]): boolean {
  const labels = tokens.map(({ label, hasColon }) => (hasColon ? label.split(' ').at(-1) : ''));
  return new Set(labels).size < labels.length;
}

function sumParts(selectTokens: TokenSelector): number | null {
  const parts = selectTokens('equal', 'proportional', 'extra');
  const isReadable = parts.every(({ value }) => value !== null);
  const hasEachPartOnce = selectTokens('equal').length === 1 && selectTokens('proportional').length === 1;
  return isReadable && hasEachPartOnce ? sumBy(parts, ({ value }) => value ?? 0) : null;
}

/** True when no other number in the message contradicts `quantity`. */
function isConsistent(quantity: number, selectTokens: TokenSelector): boolean {
  const subscribedQuantity = getCommonValue(selectTokens('subscribed')) ?? MAX_QUANTITY;
  return (
    quantity <= Math.min(subscribedQuantity, MAX_QUANTITY) &&
    quantity === (sumParts(selectTokens) ?? quantity) &&
    selectTokens('equal', 'proportional').every(({ value }) => value !== null && value <= quantity) &&
    selectTokens('unexplained').every(({ value, label }) => value === quantity && label.endsWith('총')) &&
    (selectTokens('total').length > 0 || selectTokens('extra').every(({ value }) => value === 0)) &&
    !hasRepeatedLabel(selectTokens('total')) &&
    !hasRepeatedLabel(selectTokens('allotted'))
  );
}

/** After `배정되었습니다`, the message's only share count needs no label if it ends its line. */
function groupByRole(text: string): Map<QuantityRole, NumberToken[]> {
  const tokens = findNumbers(text);
  const hasOneShareCount = tokens.filter(({ unit }) => unit === 'shares').length === 1;
  const isSoleResult = hasOneShareCount && /배정이? ?(?:완료|되었|됐)[^]*\d주$/m.test(text);
  return groupBy(tokens, (token) => {
    const role = getQuantityRole(token);
    return role === 'unexplained' && isSoleResult ? 'allotted' : role;
  });
}

/** Reads the stated total, or else 균등 + 비례. One part alone is incomplete: the other may be cut off. */
export function readAllottedQuantity(text: string): QuantityReading {
  const tokensByRole = groupByRole(text);
  const selectTokens: TokenSelector = (...roles) => roles.flatMap((role) => tokensByRole.get(role) ?? []);
  const totals = selectTokens('total', 'allotted');
  const parts = selectTokens('equal', 'proportional', 'extra');
  const tokens = [...totals, ...parts];
  const zeroStatementIndex = text.search(NOTHING_ALLOTTED);

  if (tokens.length === 0) {
    if (zeroStatementIndex === -1) return { status: 'absent' };
    if (tokensByRole.has('unexplained') || PARTIAL_ZERO.test(extractStatement(text, zeroStatementIndex))) {
      return { status: 'conflicting', index: zeroStatementIndex };
    }
    return { status: 'read', quantity: 0, index: zeroStatementIndex };
  }

  const index = Math.max(...tokens.map((token) => token.index));
  if (tokens.some(mayBeCutOff) || (totals.length === 0 && parts.length === 1)) {
    return { status: 'incomplete', index };
  }
  const quantity = totals.length > 0 ? getCommonValue(totals) : sumParts(selectTokens);
  if (
    quantity === null ||
    !isConsistent(quantity, selectTokens) ||
    (quantity > 0 && zeroStatementIndex !== -1)
  ) {
    return { status: 'conflicting', index };
  }
  return { status: 'read', quantity, index };
}
