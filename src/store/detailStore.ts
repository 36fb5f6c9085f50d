import * as z from 'zod';
import { analysisSchema, financialPeriodSchema } from '@/domain/offeringDetails';
import type { StoreDefinition } from './createPersistedStore';

/** Offline copies of the most recently viewed analyses and financials, newest first. */
const detailCacheSchema = z.object({
  analyses: z.array(z.object({ key: z.string(), value: analysisSchema.nullable() })),
  financials: z.array(z.object({ key: z.string(), value: z.array(financialPeriodSchema) })),
});

export type DetailCache = z.infer<typeof detailCacheSchema>;

export const DETAIL_STORE: StoreDefinition<DetailCache> = {
  key: 'gongmo-bell/details',
  version: 1,
  schema: detailCacheSchema,
  initialData: { analyses: [], financials: [] },
  isCache: true,
};
