import type { Language } from '../schemas/analysis.ts';
import type { AnalysisFacts } from './buildAnalysisFacts.ts';

export interface AnalysisRequest {
  language: Language;
  facts: AnalysisFacts;
  /** Present on the retry: the previous answer and why it was rejected. */
  rejection?: { answer: string; reason: string };
}

export interface AnalysisModel {
  /** Stored with each analysis that this model writes. */
  readonly modelVersion: string;
  /** Returns the model's unvalidated answer, which should be the JSON of an AnalysisText. */
  generateAnswer(request: AnalysisRequest): Promise<string>;
}
