import * as z from 'zod';
import type { Offering } from './offering';

export const analysisSchema = z.object({
  offeringId: z.string(),
  overview: z.string(),
  financials: z.string(),
  demand: z.string(),
  generatedAt: z.iso.datetime(),
  modelVersion: z.string(),
});

export const financialPeriodSchema = z.object({
  fiscalYear: z.number(),
  monthCount: z.number(),
  revenue: z.number().nullable(),
  operatingIncome: z.number().nullable(),
  netIncome: z.number().nullable(),
});

export type Analysis = z.infer<typeof analysisSchema>;
export type FinancialPeriod = z.infer<typeof financialPeriodSchema>;

export function isAnalysisOutdated(analysis: Analysis, offering: Offering): boolean {
  return Date.parse(analysis.generatedAt) < Date.parse(offering.updatedAt);
}

export function isInterimPeriod({ monthCount }: FinancialPeriod): boolean {
  return monthCount < 12;
}
