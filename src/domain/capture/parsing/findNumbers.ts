/** A number in a message, with the words around it that give it a meaning. */
export interface NumberToken {
  /** Null for a decimal, a range, a negative number, half of a pair (`4/10주`) or misplaced commas. */
  value: number | null;
  unit: 'shares' | 'won' | null;
  /** The words between the previous number or separator and this number, without punctuation. */
  label: string;
  /** True for `label: number`, false for a number in prose. */
  hasColon: boolean;
  /** The start of the text after the number and its unit. */
  suffix: string;
  index: number;
}

const CONTEXT_LENGTH = 40;
const NUMBER = /\d+(?:[,.~-]\d+| ?[만천백](?: ?\d+)?)*/g;
const UNIT = /^ ?(?:(주)(?![간당년차문]|식회사|일(?! 수))|원|KRW)/;
const INTEGER = /^(?:\d{1,12}|\d{1,3}(?:,\d{3}){1,3})$/;
const KOREAN_NUMERAL = /^(?:(\d{1,4})만)?(?:(\d)천)?(?:(\d)백)?(\d{1,4})?$/;
const LABEL_SEPARATOR = /[\n/|,;!?]|\. /;
/** A remark inside a label, as in `배정수량(균등+비례):`. */
const LABEL_REMARK = /\((?:단위 ?: ?)?(?:주|원|균등 ?\+ ?비례(?: ?[가-힣]{2})?)\)/g;
/** A label for two values that `expandTables` could not pair, as in `청약수량/배정수량: 20주`. */
const PAIRED_LABEL =
  /(?:청약|신청|균등|주문)(?: ?수량|주수)? ?[/(,·] ?(?:배정|비례|체결)[가-힣)]{0,6} ?: ?$|(?:수량|주수)[가-힣 /|]{1,8}(?:수량|주수)[ :|\n]{0,4}$/;
/** Lines that label the number on the line below them. */
const LABEL_LINE = /(?:수량|주수|주식 ?수|단가|가격)$/;
const SECTION_LINE = /^(?:균등|비례)(?: ?(?:배정|방식))?$/;
const FIELD_END = /^(?:\n| ?\|| \/(?! ?\d)|, (?!\d)| [가-힣]{2,8} ?:)/;

function parseInteger(digits: string): number | null {
  if (INTEGER.test(digits)) return Number(digits.replace(/,/g, ''));
  const match = /[만천백]/.test(digits) ? KOREAN_NUMERAL.exec(digits.replace(/[, ]/g, '')) : null;
  if (!match) return null;
  const [, tenThousands = 0, thousands = 0, hundreds = 0, ones = 0] = match;
  return Number(tenThousands) * 10_000 + Number(thousands) * 1_000 + Number(hundreds) * 100 + Number(ones);
}

function toWords(text: string): string {
  return text.replace(/[^가-힣A-Za-z]+/g, ' ').trim();
}

function toLabel(line: string): string {
  return toWords(line.split(LABEL_SEPARATOR).at(-1) ?? '');
}

function readLabel(prefix: string): string {
  const [currentLine = '', previousLine = ''] = prefix.replace(LABEL_REMARK, '').split('\n').reverse();
  const previousLabel = toLabel(previousLine);
  if (toWords(currentLine) === '' && LABEL_LINE.test(previousLabel)) return previousLabel;
  return toLabel(SECTION_LINE.test(previousLabel) ? `${previousLabel} ${currentLine}` : currentLine);
}

export function findNumbers(text: string): NumberToken[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(NUMBER), ({ 0: digits, index }): NumberToken => {
    const prefix = text.slice(Math.max(previousEnd, index - CONTEXT_LENGTH), index);
    const digitsEnd = index + digits.length;
    const unitMatch = UNIT.exec(text.slice(digitsEnd, digitsEnd + CONTEXT_LENGTH));
    previousEnd = digitsEnd + (unitMatch?.[0].length ?? 0);
    const isNegative = /[: ]-$/.test(prefix);
    const isPaired = PAIRED_LABEL.test(prefix) || /\d\/$/.test(text.slice(Math.max(0, index - 2), index));
    return {
      value: isNegative || isPaired ? null : parseInteger(digits),
      unit: unitMatch && (unitMatch[1] ? 'shares' : 'won'),
      label: readLabel(prefix),
      hasColon: /:\s?$/.test(prefix),
      suffix: text.slice(previousEnd, previousEnd + CONTEXT_LENGTH),
      index,
    };
  });
}

/** A number without a unit at the end of the text may have lost its last digits. */
export function mayBeCutOff({ unit, suffix }: NumberToken): boolean {
  return unit === null && /^[,.~/ -]*$/.test(suffix);
}

/** True for a number without a unit that is the whole value of its field, unlike the 9 in `9월 4일`. */
export function isBareValue(token: NumberToken): boolean {
  return token.unit === null && (FIELD_END.test(token.suffix) || mayBeCutOff(token));
}

/** Returns the value on which all `tokens` agree, or null when there is none. */
export function getCommonValue(tokens: NumberToken[]): number | null {
  const value = tokens[0]?.value ?? null;
  return tokens.every((token) => token.value === value) ? value : null;
}
