/** `①` or `가.`. NFKC would turn a circled number into a digit that joins the number after it. */
const LIST_MARKERS = /[\u2460-\u249b]|^[가나다라마바사]\./gm;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0f/g;
/** A label whose letters are padded for alignment, such as `종 목 명 :`. */
const PADDED_LABEL = /(?<![가-힣\d])[가-힣](?: [가-힣]){1,5}(?= ?:)/g;
/** A label that names both sides, as in `매도/매수 구분`. */
const BOTH_SIDES_LABEL = /매도 ?[/·]? ?매수|매수 ?[/·]? ?매도/g;
const TRANSACTION_KIND_FIELD = /(?:구분|유형|종류|내용|상태) ?:[^\n]{1,30}/g;
const SENTENCE_END = /\n|(?<=[.!?]) /;

/** Every pattern in this directory assumes this form: NFKC, LF line breaks, single spaces, no blank lines. */
export function normalizeText(text: string): string {
  return text
    .replace(LIST_MARKERS, '•')
    .replace(/ㆍ/g, '·')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .replace(/(\d) (?=[주원](?![가-힣]))/g, '$1')
    .replace(PADDED_LABEL, (label) => label.replace(/ /g, ''))
    .replace(BOTH_SIDES_LABEL, '매매')
    .trimStart();
}

/**
 * Returns `text` through the sentence that contains `index`, plus any later field that names the kind
 * of transaction. This leaves out footnotes and promotions, whose words would be misread.
 */
export function extractStatement(text: string, index: number): string {
  const distance = text.slice(index).search(SENTENCE_END);
  if (distance === -1) return text;
  const end = index + distance;
  return [text.slice(0, end), ...(text.slice(end).match(TRANSACTION_KIND_FIELD) ?? [])].join('\n');
}
