import { isBareValue, type NumberToken } from './findNumbers';

/**
 * What a number in an allocation message counts. `extra` is a share of the allocation other than
 * `equal` (균등) and `proportional` (비례). `unexplained` is a share count that no table accounts for.
 */
export type QuantityRole =
  'total' | 'allotted' | 'equal' | 'proportional' | 'extra' | 'subscribed' | 'unexplained' | 'unrelated';

/** Words that can follow the keyword of a label without changing its meaning. */
const LABEL_ENDING =
  '(?: ?(?:된|받은|받으신|하신|한|확정|완료|결과|내역|방식|공모주|보통주|주식|수량|주수|수|량|분|으로|은|는|이|가|총|모두)){0,6}$';

function createLabelPattern(keywords: string): RegExp {
  return new RegExp(`(?:${keywords})${LABEL_ENDING}`);
}

/** The first match decides, so a qualified label precedes the plain one. */
const ROLES_BY_LABEL: [RegExp, QuantityRole][] = [
  [createLabelPattern('미 ?배정|미입고|환불|한도|단위|보유|잔고|가능|물량'), 'unrelated'],
  [createLabelPattern('균등(?: ?방식)?(?: ?배정)?'), 'equal'],
  [createLabelPattern('비례(?: ?방식)?(?: ?배정)?'), 'proportional'],
  [createLabelPattern('(?:추가|추첨|우선|우대|잔여|일반|(?:^| )[재차]) ?배정|추가로?'), 'extra'],
  [createLabelPattern('(?:총|최종|확정|실제) ?배정|합계|총계|합산'), 'total'],
  [createLabelPattern('(?:^| |공모주?|청약|주식)(?:배정|입고(?: ?예정)?|당첨)'), 'allotted'],
  [/^(?:\S+ )?배정(?:된|받은|받으신) .+ (?:주식|수량)은$/, 'allotted'],
  [/(?:청약|신청)(?: ?(?:하신|한|주식|수량|주수|수|은|는|총)){0,4}$/, 'subscribed'],
];

const ESTIMATE_LABEL = /예상|추정|배정 ?예정(?!일)/;
/** A figure for the whole offering, or a rule, instead of this account's result. */
const GENERAL_LABEL =
  /(?:당사|기관|우리사주|청약자|투자자|전체|인당|계좌당|평균|최소|최대|최고)(?: ?(?:일반|총|균등|비례|청약|배정|주식|수량|주수|수|은|는)){0,5}$/;
/** A threshold, a period of weeks or a condition: `10주 이상`, `2주 후`, `0주인 경우`, `1주 배정 시`. */
const GENERAL_SUFFIX =
  /^ ?(?:이상|이하|미만|초과|이내|단위|후|뒤|도 |라도|까지|부터|일 수|[인일] ?(?:경우|때|고객|계좌)|이면|이더라도|[가를]? ?배정 ?(?:시|되면|받으면|받으시면|될 수|받을|확률|가능))/;
/** `20주 중`, `20주를 청약하셨으나` */
const SUBSCRIBED_SUFFIX =
  /^(?: ?중| 가운데|에 대[해한하]|[를을]? ?(?:청약|신청)(?:[하한했해,/]|분| ?중| ?결과| [/→\d-]|\n))/;
/** `2주 배정`, `2주(균등 1주, 비례 1주)가 배정되었습니다` */
const ALLOTTED_SUFFIX = /^[\]'"]?(?: ?\([^()]{1,30}\))?[가-힣() ]{0,12}(?:배정|입고|당첨|받[았으])/;
/** `1주(균등)`, `2주가 비례 배정` */
const PART_SUFFIX = /^(?: ?\((?:균등|비례)(?: ?배정)?\)|[가를는] (?:균등|비례))/;
/** In `청약 2주 배정되었습니다`, the verb decides instead of the label. */
const ALLOTTED_VERB_SUFFIX = /^[가를]? ?배정(?:되었|됐|받았)/;
/** A larger number without a unit, as in `배정: 36,000`, can be an amount instead of a quantity. */
const MIN_KRW_AMOUNT = 1_000;
const TOTAL_WORD = /(?:^| )(?:총|모두|최종|계)$/;

function findRoleByLabel(label: string): QuantityRole | undefined {
  return ROLES_BY_LABEL.find(([pattern]) => pattern.test(label))?.[1];
}

function getShareCountRole({ label, suffix, hasColon }: NumberToken): QuantityRole {
  const partSuffix = PART_SUFFIX.exec(suffix)?.[0];
  if (partSuffix) return partSuffix.includes('균등') ? 'equal' : 'proportional';
  if (SUBSCRIBED_SUFFIX.test(suffix)) return 'subscribed';

  const role = findRoleByLabel(label);
  if (label.endsWith('청약') && !hasColon && ALLOTTED_VERB_SUFFIX.test(suffix)) return 'allotted';
  if (role) return role === 'allotted' && TOTAL_WORD.test(label) ? 'total' : role;
  if (ALLOTTED_SUFFIX.test(suffix)) return TOTAL_WORD.test(label) ? 'total' : 'allotted';
  return hasColon && /공모|발행|모집/.test(label) ? 'unrelated' : 'unexplained';
}

export function getQuantityRole(token: NumberToken): QuantityRole {
  const { value, unit, label, suffix, hasColon } = token;
  const isBelowAnyAmount = hasColon && value !== null && value < MIN_KRW_AMOUNT;
  const isBareQuantity = isBareValue(token) && (isBelowAnyAmount || /수량|수$/.test(label));
  if (unit !== 'shares' && !isBareQuantity) return 'unrelated';
  if (ESTIMATE_LABEL.test(label) || GENERAL_LABEL.test(label) || GENERAL_SUFFIX.test(suffix)) {
    return 'unrelated';
  }
  return unit === 'shares' ? getShareCountRole(token) : (findRoleByLabel(label) ?? 'unrelated');
}
