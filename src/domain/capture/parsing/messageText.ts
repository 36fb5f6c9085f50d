// NFKC would turn a circled list number into a digit that joins the number after it.
const CIRCLED_NUMBERS = /[\u2460-\u249b]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0f/g;
/** A label whose letters are padded for alignment, such as `종 목 명 :`. */
const PADDED_LABEL = /(?<![가-힣\d])[가-힣](?: [가-힣]){1,5}(?= ?:)/g;
const TRANSACTION_KIND_FIELD = /(?:구분|유형|종류|내용|상태) ?:[^\n]{1,30}/g;
const SENTENCE_END = /\n|[.!?](?: |$)/;

/** Every pattern in this directory assumes this form: NFKC, LF line breaks, single spaces, no blank lines. */
export function normalizeText(text: string): string {
  return text
    .replace(CIRCLED_NUMBERS, '•')
    .replace(/ㆍ/g, '·')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .replace(/(\d) (?=[주원](?![가-힣]))/g, '$1')
    .replace(PADDED_LABEL, (label) => label.replace(/ /g, ''))
    .trimStart();
}

/** NFKC has already expanded `…` to three periods. */
export function endsWithEllipsis(text: string): boolean {
  return text.trimEnd().endsWith('..');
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
