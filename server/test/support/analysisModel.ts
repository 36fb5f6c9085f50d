import { vi } from 'vitest';
import type { AnalysisModel } from '../../src/analysis/analysisModel.ts';
import type { Language } from '../../src/schemas/analysis.ts';

export const SENTENCES = { ko: '아직 공개된 정보가 없습니다.', en: 'No information is available yet.' };

export function buildAnswer(language: Language) {
  const sentence = SENTENCES[language];
  return JSON.stringify({ overview: sentence, financials: sentence, demand: sentence });
}

export function createModel(
  generateAnswer: AnalysisModel['generateAnswer'] = async ({ language }) => buildAnswer(language),
) {
  return { modelVersion: 'test-model', generateAnswer: vi.fn(generateAnswer) };
}
