import { isBareValue, type NumberToken } from './findNumbers';

export type SaleRole = 'executed' | 'cumulative' | 'ordered' | 'unitPrice' | 'amount' | 'unrelated';

/** The roles that stand in for the executed quantity and the unit price when a message has neither label. */
export interface SaleOverride {
  quantityRole: SaleRole;
  priceRole: SaleRole;
}

export const SALE_OVERRIDES = new Map<string | null, SaleOverride>([
  ['KB증권', { quantityRole: 'ordered', priceRole: 'amount' }],
]);

// In both tables the first match decides. Labels are compared without spaces and a final particle.
const QUANTITY_ROLES: [RegExp, SaleRole][] = [
  [
    /(?:미체결|잔여|잔고|잔|남은|보유|가능|취소|배정(?:받은|받으신|된)?)(?:주식)?(?:수량|주수|잔량|량)?$/,
    'unrelated',
  ],
  [/(?:누적|누계)(?:체결|매도)?(?:수량|주수|량)?$|(?:총|전체)(?:체결|매도)(?:수량|주수|량)?$/, 'cumulative'],
  [/(?:주문|요청|신청)(?:수량|주수|량)?$/, 'ordered'],
  [/(?:수량|주수|체결량)$/, 'executed'],
];
const PRICE_ROLES: [RegExp, SaleRole][] = [
  [/(?:주문|요청|신청|매입|매수|공모|상장|현재|기준|지정|목표)(?:평균)?(?:단가|가격|가|금액)$/, 'unrelated'],
  [
    /(?:수수료|세금?|손익|수익금?|이익|손실|예수금|잔고|잔액|정산|결제|입금|예정)(?:금액|대금)?$/,
    'unrelated',
  ],
  [/(?:단가|가격|체결가|매도가|판매가|평균가|주당)$/, 'unitPrice'],
  [/(?:금액|대금|총액|합계|총)$/, 'amount'],
];

function findRole(roles: [RegExp, SaleRole][], label: string): SaleRole | undefined {
  const compactLabel = label.replace(/ |[은는]$/g, '');
  return roles.find(([pattern]) => pattern.test(compactLabel))?.[1];
}

/** A share count is the executed quantity, and a KRW value in prose the unit price, unless a label differs. */
export function getSaleRole(token: NumberToken): SaleRole {
  const { unit, label, suffix, hasColon } = token;
  const isOtherField = hasColon && !/(?:체결|매도|내역|내용)$/.test(label);
  if (unit === 'shares' && /^ ?중/.test(suffix)) return 'ordered';
  if (unit === 'shares' && /^가 .*(?:모두|전량) 체결/.test(suffix)) return 'executed';
  if (unit === 'shares') return findRole(QUANTITY_ROLES, label) ?? 'executed';
  if (unit === 'won') return findRole(PRICE_ROLES, label) ?? (isOtherField ? 'unrelated' : 'unitPrice');
  if (!isBareValue(token)) return 'unrelated';
  return findRole([...QUANTITY_ROLES, ...PRICE_ROLES], label) ?? 'unrelated';
}
