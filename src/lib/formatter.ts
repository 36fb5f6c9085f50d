import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { toKstDateTime } from '@/domain/kst';
import type { PriceRange } from '@/domain/offeringPrices';
import type { Language } from '@/domain/settings';
import { I18N_INSTANCES } from '@/i18n';
import type en from '@/i18n/en.json';

type DateStyle = keyof typeof en.datePatterns;

export interface CompactUnit {
  size: number;
  suffix: string;
}

export interface Formatter {
  formatNumber: (value: number) => string;
  formatShares: (quantity: number) => string;
  formatRatio: (ratio: number) => string;
  formatWon: (amount: number) => string;
  formatWonRange: (range: PriceRange) => string;
  formatSignedWon: (amount: number) => string;
  formatSignedPercent: (percent: number) => string;
  /** Returns the largest unit (만, 억, 조 or K, M, B, T) that `amount` reaches. */
  getCompactUnit: (amount: number) => CompactUnit;
  formatInUnit: (amount: number, unit: CompactUnit) => string;
  formatCompactWonRange: (range: PriceRange) => string;
  /** `date` is `yyyy-MM-dd`, `yyyy-MM` or `yyyy`. */
  formatDate: (date: string, style: DateStyle) => string;
  /** Shows Korean time in every device time zone. */
  formatInstant: (instant: Date | string, style?: DateStyle) => string;
}

const DATE_LOCALES = { ko, en: enUS };

const COMPACT_UNITS: Record<Language, CompactUnit[]> = {
  ko: [
    { size: 1e12, suffix: '조' },
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
};

// Korean and English group digits in the same way.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

function formatNumber(value: number): string {
  return `${value < 0 ? '−' : ''}${numberFormat.format(Math.abs(value))}`;
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

function formatInUnit(amount: number, { size }: CompactUnit): string {
  const value = amount / size;
  return formatNumber(Number(value.toFixed(Math.abs(value) < 100 ? 1 : 0)));
}

function formatRange({ low, high }: PriceRange, formatValue: (value: number) => string): string {
  return low === high ? formatValue(low) : `${formatValue(low)} – ${formatValue(high)}`;
}

function createFormatter(language: Language): Formatter {
  const { t } = I18N_INSTANCES[language];

  function formatDateTime(dateTime: Date, style: DateStyle): string {
    return format(dateTime, t(`datePatterns.${style}`), { locale: DATE_LOCALES[language] });
  }

  function getCompactUnit(amount: number): CompactUnit {
    return COMPACT_UNITS[language].find(({ size }) => Math.abs(amount) >= size) ?? { size: 1, suffix: '' };
  }

  return {
    formatNumber,
    formatInUnit,
    getCompactUnit,
    formatShares: (quantity) => t('units.shares', { count: quantity, value: formatNumber(quantity) }),
    formatRatio: (ratio) => `${formatNumber(ratio)}:1`,
    formatWon: (amount) => t('units.won', { value: formatNumber(amount) }),
    formatWonRange: (range) => t('units.won', { value: formatRange(range, formatNumber) }),
    formatSignedWon: (amount) => getSign(amount) + t('units.won', { value: formatNumber(Math.abs(amount)) }),
    formatSignedPercent: (percent) => `${getSign(percent)}${Math.abs(percent).toFixed(1)}%`,
    formatCompactWonRange(range) {
      const unit = getCompactUnit(range.high);
      return t('units.won', {
        value: formatRange(range, (amount) => formatInUnit(amount, unit)) + unit.suffix,
      });
    },
    formatDate: (date, style) => formatDateTime(parseISO(date), style),
    formatInstant: (instant, style = 'dayAndTime') => formatDateTime(toKstDateTime(new Date(instant)), style),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  ko: createFormatter('ko'),
  en: createFormatter('en'),
};
