import { z } from 'zod';

export const languageSchema = z.enum(['ko', 'en']);

export type Language = z.infer<typeof languageSchema>;

export const analysisSchema = z
  .object({
    offeringId: z.string(),
    overview: z.string(),
    financials: z.string(),
    demand: z.string(),
    generatedAt: z.iso.datetime(),
    modelVersion: z.string(),
  })
  .meta({ id: 'Analysis' });

export type Analysis = z.infer<typeof analysisSchema>;

export const analysisQuerySchema = z.object({ language: languageSchema.default('ko') });
