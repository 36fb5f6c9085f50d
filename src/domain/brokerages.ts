const ALIASES_BY_BROKERAGE: Record<string, string[]> = {
  미래에셋증권: ['미래에셋', '미래에셋대우'],
  한국투자증권: ['한국투자', '한투', '뱅키스'],
  NH투자증권: ['나무증권', 'NH증권', '엔에이치투자증권'],
  KB증권: ['케이비증권'],
  삼성증권: [],
  신한투자증권: ['신한금융투자', '신한투자'],
  대신증권: ['크레온'],
  키움증권: ['키움'],
  하나증권: ['하나금융투자'],
  신영증권: [],
  유진투자증권: ['유진증권'],
  한화투자증권: ['한화증권'],
  IBK투자증권: ['아이비케이투자증권'],
  DB증권: ['DB금융투자'],
  SK증권: ['에스케이증권'],
  iM증권: ['아이엠증권', '하이투자증권'],
  LS증권: ['엘에스증권', '이베스트투자증권'],
  BNK투자증권: ['비엔케이투자증권'],
  다올투자증권: ['KTB투자증권'],
  유안타증권: [],
  현대차증권: [],
  교보증권: [],
  메리츠증권: [],
  부국증권: [],
  상상인증권: [],
  케이프투자증권: [],
  우리투자증권: [],
  한양증권: [],
  토스증권: [],
  카카오페이증권: [],
};

export const KNOWN_BROKERAGES = Object.keys(ALIASES_BY_BROKERAGE);

function toLookupKey(name: string): string {
  return name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

const BROKERAGES_BY_LOOKUP_KEY = new Map(
  Object.entries(ALIASES_BY_BROKERAGE).flatMap(([brokerage, aliases]) =>
    [brokerage, ...aliases].map((name) => [toLookupKey(name), brokerage] as const),
  ),
);

/** Returns the canonical name for a listed name or alias, and undefined for any other `name`. */
export function findKnownBrokerage(name: string): string | undefined {
  return BROKERAGES_BY_LOOKUP_KEY.get(toLookupKey(name));
}

/** Returns the name under which a brokerage is stored and compared. An unknown name is only trimmed. */
export function toCanonicalBrokerage(name: string): string {
  return findKnownBrokerage(name) ?? name.trim();
}
