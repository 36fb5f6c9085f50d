import type { AnalysisModel } from '../src/analysis/analysisModel.ts';
import type { AnalysisFacts, PeriodFacts, PricePosition } from '../src/analysis/buildAnalysisFacts.ts';
import { findAdviceWording } from '../src/analysis/findAdviceWording.ts';
import type { AnalysisText } from '../src/analysis/validateAnswer.ts';
import type { Language } from '../src/schemas/analysis.ts';

const MAX_BUSINESS_SENTENCE_LENGTH = 300;

const PRICE_POSITIONS: Record<PricePosition, Record<Language, string>> = {
  aboveBand: { ko: '상단을 넘는', en: 'above' },
  topOfBand: { ko: '상단인', en: 'at the top of' },
  withinBand: { ko: '안쪽인', en: 'within' },
  bottomOfBand: { ko: '하단인', en: 'at the bottom of' },
  belowBand: { ko: '하단보다 낮은', en: 'below' },
};
const REVENUE_CHANGES = {
  increased: { ko: '매출은 전년보다 늘었습니다.', en: 'Revenue was up from the year before.' },
  decreased: { ko: '매출은 전년보다 줄었습니다.', en: 'Revenue was down from the year before.' },
};

const englishListFormat = new Intl.ListFormat('en-GB');

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns the last full year and any interim period after it. */
function selectRecentPeriods({ financialPeriods }: AnalysisFacts): PeriodFacts[] {
  const fullYearIndex = financialPeriods.findLastIndex((period) => !period.isInterim);
  return financialPeriods.slice(Math.max(fullYearIndex, 0));
}

function labelIncome(amount: string | null, profitLabel: string, lossLabel: string): string | null {
  if (amount === null) return null;
  return amount.startsWith('-') ? `${lossLabel} ${amount.slice(1)}` : `${profitLabel} ${amount}`;
}

function appendTopicParticle(name: string): string {
  // NFD separates a syllable's final consonant. L, M, N, R and these digits are also read with one.
  const endsInConsonant = /[\u11A8-\u11C2LMNR013678]$/i.test(name.normalize('NFD'));
  return `${name}${endsInConsonant ? '은' : '는'}`;
}

function describeKoreanBusiness({ name, industry, businessSummary }: AnalysisFacts): string {
  const subject = appendTopicParticle(name);
  const predicate = /^당사는 (.+?니다\.)/.exec(businessSummary ?? '')?.[1];
  if (
    predicate &&
    predicate.length <= MAX_BUSINESS_SENTENCE_LENGTH &&
    findAdviceWording(predicate).length === 0
  ) {
    return `${subject} ${predicate.replace(/당사(?!자)/g, '회사')}`;
  }
  return industry ? `${subject} ${industry} 분야의 기업입니다.` : `${subject} 기업공개를 진행하고 있습니다.`;
}

function describeKoreanPeriod(facts: PeriodFacts): string | null {
  const results = [
    facts.revenue && `매출 ${facts.revenue}`,
    labelIncome(facts.operatingIncome, '영업이익', '영업손실'),
    labelIncome(facts.netIncome, '순이익', '순손실'),
  ].filter((result) => result !== null);
  if (results.length === 0) return null;
  if (facts.isInterim) return `${facts.period} 실적은 ${results.join(', ')}입니다.`;
  return joinSentences([
    `${facts.period}에 ${results.join(', ')}을 기록했습니다.`,
    facts.revenueChange && REVENUE_CHANGES[facts.revenueChange].ko,
  ]);
}

function describeKoreanPrice({ priceBand, finalPrice, finalPricePosition }: AnalysisFacts): string | null {
  if (!finalPrice) return priceBand && `희망 공모가는 ${priceBand}입니다.`;
  if (!finalPricePosition) return `공모가는 ${finalPrice}으로 확정되었습니다.`;
  const position = PRICE_POSITIONS[finalPricePosition].ko;
  return `공모가는 희망 범위(${priceBand})의 ${position} ${finalPrice}으로 확정되었습니다.`;
}

function composeKoreanText(facts: AnalysisFacts): AnalysisText {
  const { market, offeredShares, brokerages, competitionRate, lockupRate } = facts;
  return {
    overview: joinSentences([
      describeKoreanBusiness(facts),
      offeredShares
        ? `${market} 상장을 위해 ${offeredShares}를 공모합니다.`
        : `${market}에 상장할 예정입니다.`,
      brokerages.length > 0 ? `청약은 ${brokerages.join(', ')}에서 받습니다.` : null,
    ]),
    financials:
      joinSentences(selectRecentPeriods(facts).map(describeKoreanPeriod)) ||
      '재무 정보는 아직 확인되지 않았습니다.',
    demand: joinSentences([
      competitionRate
        ? `기관 수요예측 경쟁률은 ${competitionRate}입니다.`
        : '기관 수요예측 경쟁률은 아직 확인되지 않았습니다.',
      lockupRate && `의무보유확약 비율은 신청 수량 기준 ${lockupRate}입니다.`,
      describeKoreanPrice(facts),
    ]),
  };
}

function describeEnglishPeriod(facts: PeriodFacts): string | null {
  const results = [
    facts.revenue && `revenue of ${facts.revenue}`,
    labelIncome(facts.operatingIncome, 'operating income of', 'an operating loss of'),
    labelIncome(facts.netIncome, 'net income of', 'a net loss of'),
  ].filter((result) => result !== null);
  if (results.length === 0) return null;
  if (facts.isInterim) return `Results for ${facts.period} show ${englishListFormat.format(results)}.`;
  return joinSentences([
    `In ${facts.period}, the company reported ${englishListFormat.format(results)}.`,
    facts.revenueChange && REVENUE_CHANGES[facts.revenueChange].en,
  ]);
}

function describeEnglishPrice({ priceBand, finalPrice, finalPricePosition }: AnalysisFacts): string | null {
  if (!finalPrice) return priceBand && `The proposed offer price is ${priceBand}.`;
  if (!finalPricePosition) return `The offer price was set at ${finalPrice}.`;
  const position = PRICE_POSITIONS[finalPricePosition].en;
  return `The offer price was set at ${finalPrice}, ${position} the ${priceBand} band.`;
}

// industry and businessSummary are Korean text, which a template cannot translate.
function composeEnglishText(facts: AnalysisFacts): AnalysisText {
  const { name, market, offeredShares, brokerages, competitionRate, lockupRate } = facts;
  return {
    overview: joinSentences([
      `${name} is offering ${offeredShares ?? 'shares'} ahead of its listing on ${market}.`,
      brokerages.length > 0 ? `Subscriptions are handled by ${englishListFormat.format(brokerages)}.` : null,
    ]),
    financials:
      joinSentences(selectRecentPeriods(facts).map(describeEnglishPeriod)) ||
      'Financial results are not available yet.',
    demand: joinSentences([
      competitionRate
        ? `The institutional demand forecast closed with a competition rate of ${competitionRate}.`
        : 'The institutional competition rate is not available yet.',
      lockupRate && `Lock-up commitments cover ${lockupRate} of the shares that institutions requested.`,
      describeEnglishPrice(facts),
    ]),
  };
}

/** Fills sentence templates with the supplied facts. It runs no model and makes no request. */
export function createFakeAnalysisModel(): AnalysisModel {
  return {
    modelVersion: 'fake-template-model',
    generateAnswer({ language, facts }) {
      const text = language === 'ko' ? composeKoreanText(facts) : composeEnglishText(facts);
      return Promise.resolve(JSON.stringify(text));
    },
  };
}
