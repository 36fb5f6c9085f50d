import { z } from 'zod';
import { getErrorMessage } from '../lib/errors.ts';
import type { AnalysisFacts } from './buildAnalysisFacts.ts';
import { findAdviceWording } from './findAdviceWording.ts';
import { findUnsupportedFigures } from './findUnsupportedFigures.ts';

export const MAX_SECTION_LENGTH = 1000;

const sectionSchema = z.string().trim().min(1).max(MAX_SECTION_LENGTH);
const analysisTextSchema = z.object({
  overview: sectionSchema,
  financials: sectionSchema,
  demand: sectionSchema,
});

export type AnalysisText = z.infer<typeof analysisTextSchema>;

type ValidationResult = { isValid: true; text: AnalysisText } | { isValid: false; reason: string };

const MARKDOWN_FENCE = /^```(?:json)?|```$/g;

function listViolations({ overview, financials, demand }: AnalysisText, facts: AnalysisFacts): string[] {
  const prose = [overview, financials, demand].join('\n');
  const figures = findUnsupportedFigures(prose, facts);
  const phrases = findAdviceWording(prose);
  const violations: string[] = [];
  if (figures.length > 0) {
    violations.push(`figures whose value, unit or sign is not among the facts: ${JSON.stringify(figures)}`);
  }
  if (phrases.length > 0) violations.push(`advice wording: ${JSON.stringify(phrases)}`);
  return violations;
}

export function validateAnswer(answer: string, facts: AnalysisFacts): ValidationResult {
  let json: unknown;
  try {
    json = JSON.parse(answer.trim().replace(MARKDOWN_FENCE, ''));
  } catch {
    return { isValid: false, reason: 'invalid or truncated JSON' };
  }

  const parsed = analysisTextSchema.safeParse(json);
  if (!parsed.success) return { isValid: false, reason: getErrorMessage(parsed.error) };
  const violations = listViolations(parsed.data, facts);
  if (violations.length > 0) return { isValid: false, reason: violations.join('; ') };
  return { isValid: true, text: parsed.data };
}
