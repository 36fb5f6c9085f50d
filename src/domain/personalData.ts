import * as z from 'zod';
import { allocationSchema } from './allocation';
import { capturedMessageSchema } from './capture/capturedMessage';
import { noticeSchema } from './capture/notice';
import { saleSchema } from './sale';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

const favoriteSchema = z.object({ offeringId: z.string(), createdAt: z.iso.datetime() });
const holderSchema = z.object({ id: z.string(), name: z.string() });

/** Everything personal. It is stored as one value, so that each use case is one atomic write. */
export const personalDataSchema = z.object({
  settings: settingsSchema,
  favorites: z.array(favoriteSchema),
  holders: z.array(holderSchema),
  allocations: z.array(allocationSchema),
  sales: z.array(saleSchema),
  captures: z.array(capturedMessageSchema),
  notices: z.array(noticeSchema),
});

export type PersonalData = z.infer<typeof personalDataSchema>;
export type Holder = z.infer<typeof holderSchema>;

export const EMPTY_PERSONAL_DATA: PersonalData = {
  settings: DEFAULT_SETTINGS,
  favorites: [],
  holders: [],
  allocations: [],
  sales: [],
  captures: [],
  notices: [],
};

export function findHolderName(holders: Holder[], holderId: string | null): string | undefined {
  return holders.find(({ id }) => id === holderId)?.name;
}
