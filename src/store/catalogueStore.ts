import * as z from 'zod';
import { offeringSchema } from '@/domain/offering';
import type { StoreDefinition } from './createPersistedStore';

const catalogueSchema = z.object({
  offerings: z.array(offeringSchema),
  /** The server's Catalogue-Id header. Timestamps are comparable only within one catalogue. */
  catalogueId: z.string().nullable(),
  catalogueSyncedAt: z.iso.datetime().nullable(),
});

export type Catalogue = z.infer<typeof catalogueSchema>;

export const CATALOGUE_STORE: StoreDefinition<Catalogue> = {
  key: 'gongmo-bell/catalogue',
  version: 1,
  schema: catalogueSchema,
  initialData: { offerings: [], catalogueId: null, catalogueSyncedAt: null },
  isCache: true,
};
