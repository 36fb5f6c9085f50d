import { MAX_QUANTITY } from '../../allocation';
import { groupBy } from '../../collections';
import type { ReviewReason } from '../capturedMessage';
import { endsWithEllipsis } from './clauses';
import { findNumbers, getCommonValue, mayBeCutOff, type NumberToken } from './findNumbers';
import { extractStatement } from './messageText';
import type { ParsedContent } from './parsedMessage';
import { getSaleRole, SALE_OVERRIDES, type SaleRole } from './saleLabels';

const SELL = /매도(?![가는]? ?가능|할|하실)|판매|팔았|팔렸/;
const BUY = /매수(?! ?(?:평균|단가|가|금액))|구매|샀/;
/** An execution that has happened, unlike `체결되면` or `체결 예정`. */
const EXECUTION =
  /(?<!미)체결(?![이은]? ?(?:되[지면는]|될|안 ?[되됐]|시 |후|전 |예정|대기|여부|결과는))|(?:판매|매도)[가를]? ?(?:완료|되었|됐|했)|팔았|팔렸/;
/** The other states of an order: received, rejected, expired, cancelled, amended, unfilled. */
const NO_EXECUTION =
  /접수|예약|거부|실패|만료|취소|정정|도달|주문[이을]? ?(?:확인|완료|넣|등록|전송)|미체결(?! ?(?:수량|잔량)? ?:? ?\d)|체결[이은]? ?(?:되지|안 ?[되됐])/;
/** Evidence of an execution that outweighs NO_EXECUTION. */
const EXECUTED_ORDER =
  /(?<!미)체결 ?(?:수량|주수|량)|체결이? ?(?:되었|됐|완료)|(?:주문|전량|일부|부분) ?체결/;
/** Without one of these, `2주를 40,000원에 팔았어요` can state either the unit price or the total. */
const UNIT_PRICE_WORDING = /체결|주당|단가|가격|(?:매도|판매)가 ?[:\d]/;
const FOREIGN_CURRENCY = /\b(?:USD|JPY|HKD|CNY|EUR)\b|[$¥€]|\d ?(?:달러|위안)/;
/** A number such as `28,400` at the very end has all the digits of its last group. */
const COMPLETE_FINAL_NUMBER = /,\d{3}$/;

type TokensByRole = Map<SaleRole | undefined, NumberToken[]>;

function selectFirstRole(tokensByRole: TokensByRole, roles: (SaleRole | undefined)[]): NumberToken[] {
  return tokensByRole.get(roles.find((role) => tokensByRole.has(role))) ?? [];
}

function findReviewReason(
  text: string,
  content: ParsedContent,
  tokensByRole: TokensByRole,
): ReviewReason | null {
  const { quantity, unitPrice, priceMayBeTotal } = content;
  if (selectFirstRole(tokensByRole, ['executed']).length > 1) return 'ambiguous';
  if (!quantity || !unitPrice) return endsWithEllipsis(text) ? 'truncated' : 'missingField';

  const amount = getCommonValue(
    selectFirstRole(tokensByRole, ['amount']).filter((token) => !mayBeCutOff(token)),
  );
  // The amount can differ by less than 1 KRW a share, because an average unit price is rounded.
  const contradictsAmount = amount !== null && Math.abs(quantity * unitPrice - amount) >= quantity;
  return quantity > MAX_QUANTITY || (contradictsAmount && !priceMayBeTotal) ? 'ambiguous' : null;
}

/** Returns null unless the normalized `text` reports an executed sell order in KRW. */
export function parseSale(text: string, brokerage: string | null): ParsedContent | null {
  if (!SELL.test(text) || !EXECUTION.test(text)) return null;

  const override = SALE_OVERRIDES.get(brokerage);
  const tokens = findNumbers(text).filter((token) => !mayBeCutOff(token) || COMPLETE_FINAL_NUMBER.test(text));
  const tokensByRole: TokensByRole = groupBy(tokens, getSaleRole);
  const quantityTokens = selectFirstRole(tokensByRole, ['executed', 'cumulative', override?.quantityRole]);
  const priceTokens = selectFirstRole(tokensByRole, ['unitPrice', override?.priceRole]);
  const quantity = getCommonValue(quantityTokens);
  const lastIndex = Math.max(
    quantityTokens.at(-1)?.index ?? text.length,
    priceTokens.at(-1)?.index ?? text.length,
  );
  const statement = extractStatement(text, lastIndex);

  const isUnfilled = quantity === 0 || (NO_EXECUTION.test(statement) && !EXECUTED_ORDER.test(statement));
  const isBuyOrder = BUY.test(statement) && !SELL.test(statement);
  if (isUnfilled || isBuyOrder || FOREIGN_CURRENCY.test(statement)) return null;

  const content: ParsedContent = {
    messageType: 'sale',
    quantity,
    unitPrice: getCommonValue(priceTokens),
    priceMayBeTotal: !tokensByRole.has('unitPrice') || !UNIT_PRICE_WORDING.test(statement),
    orderProgress: {
      orderedQuantity: getCommonValue(selectFirstRole(tokensByRole, ['ordered'])),
      cumulativeQuantity: getCommonValue(selectFirstRole(tokensByRole, ['cumulative'])),
      isComplete: /전량|전부|모두 (?:체결|매도|판매)/.test(text),
      hasAveragePrice: priceTokens.some(({ label }) => label.includes('평균')),
    },
    reviewReason: null,
    statement,
  };
  return { ...content, reviewReason: findReviewReason(text, content, tokensByRole) };
}
