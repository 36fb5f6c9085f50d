const UNIT_PATTERNS = {
  krw: '원|(?:Korean )?won\\b|KRW',
  foreignCurrency: '달러|엔|유로|위안|(?:US )?dollars?|USD|euros?\\b|yen\\b|yuan',
  percentagePoint: '%\\s?(?:p\\b|포인트)|percentage points?',
  percent: '%|퍼센트|per\\s?cent',
  ratio: '(?::|대|-?to-?)\\s?1(?![.,]?\\d)|배|times|x\\b|-?fold',
  shares: '주(?![가-힣])|주(?=[를는가의와로에씩입이였])|(?:new |common )?shares',
  monthCount: '개월|-?months?',
  quarter: '분기',
  month: '월',
  day: '일',
  organizationCount: '개\\s?(?:기관|사)|곳|institution',
};

export type FigureUnit = keyof typeof UNIT_PATTERNS;

export interface Figure {
  text: string;
  /** Scaled and signed: both "-34억원" and "영업손실 34억원" give -3,400,000,000. */
  value: number;
  unit: FigureUnit | null;
}

const SCALES: Record<string, number> = {
  조: 1e12,
  천억: 1e11,
  백억: 1e10,
  십억: 1e9,
  억: 1e8,
  천만: 1e7,
  백만: 1e6,
  만: 1e4,
  천: 1e3,
  trillion: 1e12,
  billion: 1e9,
  million: 1e6,
  thousand: 1e3,
  bn: 1e9,
  b: 1e9,
  m: 1e6,
  k: 1e3,
};

const UNITS = Object.keys(UNIT_PATTERNS) as FigureUnit[];
const NUMBER = String.raw`\d+(?:,\d{3}(?!\d))*(?:\.\d+)?`;
const SCALE = `(?:${Object.keys(SCALES).join('|')})(?![a-z])`;
const TERM = new RegExp(String.raw`(${NUMBER})\s?(${SCALE})?`, 'gi');
const FIGURE = new RegExp(
  [
    // A hyphen directly after a figure separates a range.
    String.raw`(?<minus>(?<![\w원%년주만억])[-−△]|마이너스 |minus |negative )?`,
    String.raw`(?:(?<krwPrefix>₩|KRW)\s?|(?<foreignPrefix>[$€¥]|USD)\s?)?`,
    String.raw`(?<innerMinus>(?<=₩|KRW\s?)[-−])?`,
    // A Korean amount can have several terms: 1조 2,000억원, 1만 2,000원.
    String.raw`(?<terms>(?:${NUMBER}[조억만]\s?(?=${NUMBER}[천백억만원]))*${NUMBER}(?:\s?${SCALE})?)`,
    String.raw`(?:\s?(?:${UNITS.map((unit) => `(?<${unit}>${UNIT_PATTERNS[unit]})`).join('|')}))?`,
    // An account name that follows its amount: "34억원의 영업손실", "₩3.4 billion net loss".
    String.raw`(?<trailingAccount>(?:\s?규모)?의\s?(?:영업|당기)?\s?순?(?:손실|이익|적자|흑자|매출)`,
    String.raw`|\s?(?:영업|당기)?순?(?:손실|이익|적자|흑자)(?![은는이가도]?\s?-?\d)`,
    String.raw`| (?:in |of )?(?:operating |net )?(?:loss|profit|income|revenue|sales))?`,
  ].join(''),
  'gi',
);
const SENTENCE_BOUNDARY = /(?<=[.!?])\s+|\n/;
const ACCOUNT_TERM =
  /손실|적자|이익|손익|흑자|매출|수익|공모가|loss|lost|deficit|profit|income|earn|revenue|sales|price/gi;
const LOSS_TERM = /손실|적자|loss|lost|deficit/i;

function sumTerms(terms: string): number {
  let sum = 0;
  for (const [, digits = '', scale = ''] of terms.matchAll(TERM)) {
    sum += Number(digits.replaceAll(',', '')) * (SCALES[scale.toLowerCase()] ?? 1);
  }
  // Removes the floating-point error of products such as 33.6 * 1e8.
  return Number(sum.toPrecision(15));
}

function getUnit(groups: Record<string, string | undefined>): FigureUnit | null {
  if (groups.foreignPrefix) return 'foreignCurrency';
  if (groups.krwPrefix) return 'krw';
  return UNITS.find((unit) => groups[unit]) ?? null;
}

function parseSentenceFigures(sentence: string): Figure[] {
  const figures: Figure[] = [];
  let precedingAccount = '';
  let previousEndIndex = 0;
  for (const { 0: text, index, groups = {} } of sentence.matchAll(FIGURE)) {
    // An account name covers every amount up to the next one: "영업손실은 79억원에서 27억원으로".
    precedingAccount =
      sentence.slice(previousEndIndex, index).match(ACCOUNT_TERM)?.at(-1) ?? precedingAccount;
    previousEndIndex = index + text.length;

    const { terms = '', minus, innerMinus, trailingAccount } = groups;
    const unit = getUnit(groups);
    const isAmount = unit === 'krw' || (unit === null && /\D$/.test(terms));
    const isLoss = isAmount && LOSS_TERM.test(trailingAccount ?? precedingAccount);
    const sign = minus || innerMinus || isLoss ? -1 : 1;
    figures.push({ text, value: sign * sumTerms(terms), unit });
  }
  return figures;
}

/** Finds every figure that is written with digits in Korean or English prose. */
export function parseFigures(text: string): Figure[] {
  return text.normalize('NFKC').split(SENTENCE_BOUNDARY).flatMap(parseSentenceFigures);
}
