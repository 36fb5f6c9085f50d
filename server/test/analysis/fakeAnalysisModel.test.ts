import { describe, expect, it } from 'vitest';
import { createFakeAnalysisModel } from '../../dev/fakeAnalysisModel.ts';
import { generateAnalysisText } from '../../src/analysis/generateAnalysisText.ts';
import { buildSource } from './analysisFixtures.ts';

const model = createFakeAnalysisModel();

describe('createFakeAnalysisModel', () => {
  it('identifies itself as a fake', () => {
    expect(model.modelVersion).toContain('fake');
  });

  it.each([
    ['ko', '영업손실 34억원'],
    ['en', 'an operating loss of ₩3.4 billion'],
  ] as const)('words a negative amount as a loss in %s', async (language, expectedPhrase) => {
    expect((await generateAnalysisText(model, buildSource(), language)).financials).toContain(expectedPhrase);
  });

  it.each([
    ['ko', '아직 확인되지 않았습니다'],
    ['en', 'not available yet'],
  ] as const)('says in %s that facts are missing', async (language, expectedPhrase) => {
    const source = buildSource({
      competitionRate: null,
      lockupRate: null,
      finalPrice: null,
      financialPeriods: [],
    });
    const { financials, demand } = await generateAnalysisText(model, source, language);
    expect(financials).toContain(expectedPhrase);
    expect(demand).toContain(expectedPhrase);
  });

  it.each([
    ['가나바이오', '가나바이오는'],
    ['다라로봇', '다라로봇은'],
  ])('chooses the topic particle for %s', async (name, expectedSubject) => {
    expect((await generateAnalysisText(model, buildSource({ name }), 'ko')).overview).toContain(
      expectedSubject,
    );
  });

  it('uses the industry when businessSummary has advice wording', async () => {
    const source = buildSource({ businessSummary: '당사는 저평가된 기업입니다.' });
    expect((await generateAnalysisText(model, source, 'ko')).overview).toContain('의약품 제조업');
  });
});
