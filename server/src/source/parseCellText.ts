// Each function converts the spellings that Korean spreadsheets use to the canonical value.
// Any other text is returned unchanged, for the schema to reject.

import { UNSIGNED_NUMBER_PATTERN } from '../lib/numberText.ts';

const DATE_PATTERNS = [/^(\d{4})[-./년](\d{1,2})[-./월](\d{1,2})[.일]?$/, /^(\d{4})(\d{2})(\d{2})$/];
const WEEKDAY_SUFFIX = /(\([월화수목금토일]\)|[월화수목금토일]요일)$/;
const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?(Z|\+09:00)?|오전 12:00(:00)?)$/;
const TIME_PATTERN = /^(오전|오후)?(\d{1,2})[:시](\d{1,2})?(?::00|분)?(AM|PM)?$/;
// "12.000" is 12 or 12,000, depending on the locale.
const AMBIGUOUS_INTEGER_PATTERN = /^\d{1,3}\.\d{3}$/;

/** Removes whitespace and the differences of letter case and character width. */
export function normalizeToken(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

function padTwoDigits(value: string | number | undefined): string {
  return String(value ?? 0).padStart(2, '0');
}

export function parseDate(text: string): string {
  const token = normalizeToken(text.replace(MIDNIGHT_SUFFIX, '')).replace(WEEKDAY_SUFFIX, '');
  for (const pattern of DATE_PATTERNS) {
    const [, year, month, day] = pattern.exec(token) ?? [];
    if (year) return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
  }
  return text;
}

export function parseTime(text: string): string {
  const [, prefix, hourText, minuteText, suffix] = TIME_PATTERN.exec(normalizeToken(text)) ?? [];
  if (!hourText) return text;
  const dayPeriod = prefix ?? suffix;
  const periodStartHour = dayPeriod === '오후' || dayPeriod === 'PM' ? 12 : 0;
  const hour = Number(hourText);
  return `${padTwoDigits(dayPeriod && hour <= 12 ? periodStartHour + (hour % 12) : hour)}:${padTwoDigits(minuteText)}`;
}

function removeUnit(text: string, unitPattern: RegExp): string {
  return text.normalize('NFKC').replace(unitPattern, '').trim();
}

/** True for 1.10593E+03. False for 2.23E+06, from which a spreadsheet has dropped integer digits. */
function isExactExponentForm(text: string): boolean {
  const [, fraction, exponent] = /^\d\.(\d+)E\+(\d+)$/i.exec(text) ?? [];
  return fraction !== undefined && fraction.length >= Number(exponent);
}

export function parseDecimal(text: string, unitPattern: RegExp): number | string {
  const digits = removeUnit(text, unitPattern);
  return UNSIGNED_NUMBER_PATTERN.test(digits) || isExactExponentForm(digits)
    ? Number(digits.replaceAll(',', ''))
    : text;
}

export function parseInteger(text: string, unitPattern: RegExp): number | string {
  return AMBIGUOUS_INTEGER_PATTERN.test(removeUnit(text, unitPattern))
    ? text
    : parseDecimal(text, unitPattern);
}

/** Undoes a spreadsheet's number formatting, and removes the '0123 or ="0123" quoting that prevents it. */
export function parseCode(text: string, length: number): string {
  const code = normalizeToken(text).replace(/^'|^="|"$/g, '');
  if (!UNSIGNED_NUMBER_PATTERN.test(code)) return code;
  return code.replace(/,|\.0+$/g, '').padStart(length, '0');
}

export function parseList(text: string, separatorPattern: RegExp): string[] {
  const items = text.split(separatorPattern).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}
