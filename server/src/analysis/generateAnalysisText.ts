import type { Language } from '../schemas/analysis.ts';
import type { AnalysisModel } from './analysisModel.ts';
import { buildAnalysisFacts, type AnalysisSource } from './buildAnalysisFacts.ts';
import { validateAnswer, type AnalysisText } from './validateAnswer.ts';

/** A rejected answer gets one retry with the reason. Throws if that is rejected too or a request fails. */
export async function generateAnalysisText(
  model: AnalysisModel,
  source: AnalysisSource,
  language: Language,
): Promise<AnalysisText> {
  const facts = buildAnalysisFacts(source, language);
  const answer = await model.generateAnswer({ language, facts });
  const result = validateAnswer(answer, facts);
  if (result.isValid) return result.text;

  const rejection = { answer, reason: result.reason };
  const retryResult = validateAnswer(await model.generateAnswer({ language, facts, rejection }), facts);
  if (retryResult.isValid) return retryResult.text;
  throw new Error(`model answer was rejected after one retry: ${retryResult.reason}`);
}
