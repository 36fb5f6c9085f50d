import { MAX_QUANTITY } from '../../allocation';
import { groupBy } from '../../collections';
import type { ReviewReason } from '../capturedMessage';
import { findNumbers, getCommonValue, mayBeCutOff, type NumberToken } from './findNumbers';
import { endsWithEllipsis, extractStatement } from './messageText';
import type { ParsedContent } from './parsedMessage';
import { getSaleRole, SALE_OVERRIDES, type SaleRole } from './saleLabels';

/** A label that names both sides, as in `매도/매수 구분`. */
const BOTH_SIDES_LABEL = /매도 ?[/·]? ?매수|매수 ?[/·]? ?매도/g;
const SELL = /매도(?![가는]? ?가능|할|하실)|판매|팔았|팔렸/;
const BUY = /매수(?! ?(?:평균|단가|가|금액))|구매|샀/;
const EXECUTION =
  /(?<!미)체결(?![이은]? ?(?:되[지면는]|될|안 ?[되됐]|시 |후|전 |예정|대기|여부|결과는))|(?:판매|매도)[가를]? ?(?:완료|되었|됐|했)|팔았|팔렸/;
/** The other states of an order: received, rejected, expired, cancelled, amended, unfilled. */
const NO_EXECUTION =
  /접수|예약|거부|실패|만료|취소|정정|도달|주문[이을]? ?(?:확인|완료|넣|등록|전송)|미체결(?! ?(?:수량|잔량)? ?:? ?\d)|체결[이은]? ?(?:되지|안 ?[되됐])/;
const EXECUTED_QUANTITY_FIELD = /(?<!미)체결 ?(?:수량|주수|량)/;
const EXECUTED_ORDER = /체결이? ?(?:되었|됐|완료)|(?:주문|전량|일부|부분) ?체결/;
const NOT_ORDINARY_SALE =
  /(?:정정|취소)(?![/·]|[가는할]? ?(?:불가|수 없)| ?수량 ?:? ?0)|착오|오류|무효|모의|예시|테스트|대주 ?매도|공매도/;
/** A settlement notice or a daily report restates an execution that had its own message. */
const EARLIER_EXECUTION = /결제 ?(?:안내|알림|완료)|전일(?! ?대비)|어제|[일주월]간|입금(?:되었|됐)/;
/** Without one of these, `2주를 40,000원에 팔았어요` can state either the unit price or the total. */
const UNIT_PRICE_WORDING = /체결|주당|단가|가격|(?:매도|판매)가 ?[:\d]/;
const FOREIGN_CURRENCY = /\b(?:USD|JPY|HKD|CNY|EUR)\b|[$¥€]|\d ?(?:달러|위안)/;
/** A number such as `28,400` at the very end has all the digits of its last group. */
const COMPLETE_FINAL_NUMBER = /,\d{3}$/;

type TokensByRole = Map<SaleRole | undefined, NumberToken[]>;

function selectFirstRole(tokensByRole: TokensByRole, roles: (SaleRole | undefined)[]): NumberToken[] {
  return tokensByRole.get(roles.find((role) => tokensByRole.has(role))) ?? [];
}

function mayBeUnfilled(statement: string): boolean {
  return NO_EXECUTION.test(statement) && !EXECUTED_QUANTITY_FIELD.test(statement);
}

/** The amount can differ by less than 1 KRW a share, because an average unit price is rounded. */
function contradictsAmount(
  { quantity, unitPrice, priceMayBeTotal }: ParsedContent,
  amount: number | null,
): boolean {
  if (quantity === null || unitPrice === null || amount === null || priceMayBeTotal) return false;
  return Math.abs(quantity * unitPrice - amount) >= quantity;
}

function findReviewReason(
  text: string,
  content: ParsedContent,
  tokensByRole: TokensByRole,
): ReviewReason | null {
  const { quantity, unitPrice, statement } = content;
  const amountTokens = selectFirstRole(tokensByRole, ['amount']).filter((token) => !mayBeCutOff(token));
  const hasSeveralExecutions = selectFirstRole(tokensByRole, ['executed']).length > 1;
  if (
    hasSeveralExecutions ||
    NOT_ORDINARY_SALE.test(text) ||
    EARLIER_EXECUTION.test(statement) ||
    contradictsAmount(content, getCommonValue(amountTokens))
  ) {
    return 'ambiguous';
  }
  if (!quantity || !unitPrice) return endsWithEllipsis(text) ? 'truncated' : 'missingField';
  return quantity > MAX_QUANTITY || BUY.test(statement) || mayBeUnfilled(statement) ? 'ambiguous' : null;
}

/** Returns null unless the normalized `messageText` reports an executed sell order in KRW. */
export function parseSale(messageText: string, brokerage: string | null): ParsedContent | null {
  const text = messageText.replace(BOTH_SIDES_LABEL, '매매');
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

  const isUnfilled = quantity === 0 || (mayBeUnfilled(statement) && !EXECUTED_ORDER.test(statement));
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
    },
    reviewReason: null,
    statement,
  };
  return { ...content, reviewReason: findReviewReason(text, content, tokensByRole) };
}
