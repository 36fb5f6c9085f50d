const HANGUL_LETTER_NAMES =
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'.split(
    ' ',
  );

const MARKET = '유가(?:증권)?|코스피|코스닥|코넥스|KOSPI|KOSDAQ|KONEX';
const TICKER = 'A?\\d{2}[\\dA-Z]{4}';
const NAME_ANNOTATION = new RegExp(
  [
    '\\(주\\)|주식회사|\\(보통주\\)|(?:기명식 ?)?보통주',
    `[([](?:(?:${MARKET}|${TICKER}|종목코드)[ ,:/]{0,3}){1,3}[)\\]]`,
    `\\b${TICKER}\\b(?![가-힣])`,
    // A former name.
    '\\(구[. ,:][^()]{1,30}\\)',
  ].join('|'),
  'g',
);
const SPAC_WORD = /기업인수목적(?:회사)?|스팩|SPAC(?![A-Z])/;
const SPAC_NUMBER = /제?(\d{1,3})호/;

/** Removes the corporate form, share class, market, former name and ticker from NFKC `text`. */
export function removeNameAnnotations(text: string): string {
  return text.replace(NAME_ANNOTATION, '');
}

/** Gives `KB제34호스팩` and `KB기업인수목적34호` one word order. */
function normalizeSpacName(name: string): string {
  const spacNumber = SPAC_NUMBER.exec(name)?.[1];
  if (spacNumber === undefined || !SPAC_WORD.test(name)) return name;
  return `${name.replace(SPAC_WORD, '').replace(SPAC_NUMBER, '')}스팩${spacNumber}호`;
}

/** Returns the name key: a string that is equal for the spellings of one issuer. It is not for display. */
export function normalizeStockName(name: string): string {
  const compactName = removeNameAnnotations(name.normalize('NFKC').toUpperCase())
    .replace(/&/g, '앤')
    .replace(/[^가-힣A-Z\d]/g, '');
  return normalizeSpacName(compactName).replace(
    /[A-Z]/g,
    (letter) => HANGUL_LETTER_NAMES[letter.charCodeAt(0) - 'A'.charCodeAt(0)] ?? letter,
  );
}
