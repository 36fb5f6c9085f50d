import type { Language } from '../schemas/analysis.ts';
import type { FinancialPeriod } from '../schemas/financialPeriod.ts';

const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const englishAmountFormat = new Intl.NumberFormat('en-US', {
  notation: 'compact',
  compactDisplay: 'long',
  maximumSignificantDigits: 3,
});

function formatKoreanAmount(amount: number): string {
  const hundredMillions = Math.round(amount / 1e8);
  if (hundredMillions >= 10_000) {
    const trillions = decimalFormat.format(Math.floor(hundredMillions / 10_000));
    const remainder = hundredMillions % 10_000;
    return remainder === 0 ? `${trillions}조원` : `${trillions}조 ${decimalFormat.format(remainder)}억원`;
  }
  if (hundredMillions >= 100) return `${decimalFormat.format(hundredMillions)}억원`;
  const tenThousands = Math.round(amount / 1e4);
  if (tenThousands >= 10_000) return `${decimalFormat.format(Math.round(amount / 1e7) / 10)}억원`;
  return `${decimalFormat.format(tenThousands)}만원`;
}

export function formatPrice(price: number, language: Language): string {
  return language === 'ko' ? `${decimalFormat.format(price)}원` : `₩${decimalFormat.format(price)}`;
}

/** Rounds a KRW amount for prose: 240억원 or ₩24 billion. */
export function formatAmount(amount: number, language: Language): string {
  if (amount < 0) return `-${formatAmount(-amount, language)}`;
  if (amount < 1e6) return formatPrice(amount, language);
  return language === 'ko' ? formatKoreanAmount(amount) : `₩${englishAmountFormat.format(amount)}`;
}

export function formatShareCount(shareCount: number, language: Language): string {
  return `${decimalFormat.format(shareCount)}${language === 'ko' ? '주' : ' shares'}`;
}

export function formatRatio(ratio: number): string {
  return `${decimalFormat.format(ratio)}:1`;
}

export function formatPercent(percent: number): string {
  return `${decimalFormat.format(percent)}%`;
}

export function formatPeriod({ fiscalYear, monthCount }: FinancialPeriod, language: Language): string {
  const labelsByMonthCount: Record<number, Record<Language, string>> = {
    3: { ko: `${fiscalYear}년 1분기`, en: `the first quarter of ${fiscalYear}` },
    6: { ko: `${fiscalYear}년 상반기`, en: `the first half of ${fiscalYear}` },
    9: { ko: `${fiscalYear}년 3분기 누적`, en: `the first 9 months of ${fiscalYear}` },
    12: { ko: `${fiscalYear}년`, en: `${fiscalYear}` },
  };
  const labels = labelsByMonthCount[monthCount] ?? {
    ko: `${fiscalYear}년 ${monthCount}개월`,
    en: `a ${monthCount}-month period of ${fiscalYear}`,
  };
  return labels[language];
}
