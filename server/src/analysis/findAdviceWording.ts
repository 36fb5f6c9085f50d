const KOREAN_ACTION = '(?:청약|매수|매도|투자|보유|참여|관망)';

// Words that also describe a business or a legal term (추천 엔진, 주식매수선택권, "sells") match only in a phrase.
const ADVICE_PATTERNS = [
  String.raw`${KOREAN_ACTION}(?:하기|하시기|하는 것|할 것|하시?길)?[을를]?\s?(?:적극\s?|강력히?\s?)?(?:비?추천|권장|권유|권고|권합|권해|권한다)`,
  String.raw`${KOREAN_ACTION}[을를]?\s?(?:하라|하지\s?마|(?:할|해\s?볼)\s?(?:만|가치)|고려|피하|보류)`,
  String.raw`${KOREAN_ACTION}(?:하는|하지 않는)\s?(?:것이|게|편이)\s?(?:좋|유리|바람직|낫)`,
  String.raw`(?:청약|매수|매도)해야|(?:청약|매수|매도|투자)\s?(?:의견|적기|매력)|(?:매수|매도)\s?(?:기회|타이밍)`,
  String.raw`(?:강력|적극|분할)\s?(?:청약|매수|매도)|(?:추천|권장|권유)\s?(?:합니다|드립니다|한다|해요|종목)|권합니다`,
  String.raw`(?<![가-힣])[가-힣]+(?:세요|십시오|시기 바랍니다)(?![가-힣])`,
  String.raw`목표\s?주가|목표\s?가격|목표가|적정\s?주가|저평가|고평가|매력적|유망\s?(?:종목|주)|따따?상`,
  String.raw`상승\s?여력|주가\s?(?:상승|하락)[이을]?\s?(?:기대|예상)|(?:수익|차익)[이을]?\s?(?:보장|기대)`,
  String.raw`\bbuy\b(?![ -]?(?:back|out))|\b(?:under|over)[ -]?(?:valued|valuation|priced|weight)\b`,
  String.raw`\b(?:should|must|ought to|time to|advis\w+ to) (?:not )?(?:sell|subscribe|invest|hold|avoid|consider|participate|apply)\b`,
  String.raw`\b(?:worth|consider|avoid|suggests?|advises?|recommends?) (?:buying|selling|subscribing|investing|holding)\b`,
  String.raw`\b(?:we|I) (?:\w+ )?(?:recommend|suggest|advise)\b|\b(?:is|are|not|highly|strongly) (?:recommended|advisable)\b`,
  String.raw`(?<=^|[.!?:] )(?:do not |don't )?(?:sell|subscribe|invest|hold|avoid)\b`,
  String.raw`\b(?:target price|price target|strong sell|(?:sell|hold) rating|upside|bargain)\b`,
  String.raw`\b(?:attractive|good|great|compelling)(?:ly)? (?:investment|valuation|valued|priced?|opportunity)\b|\bguaranteed (?:return|profit)`,
];
const ADVICE_WORDING = new RegExp(ADVICE_PATTERNS.join('|'), 'gim');

/** Returns the Korean and English phrases in `text` that recommend an action or judge the price. */
export function findAdviceWording(text: string): string[] {
  return [...new Set(text.normalize('NFKC').match(ADVICE_WORDING))];
}
