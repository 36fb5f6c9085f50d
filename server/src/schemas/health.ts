import { z } from 'zod';

export const healthSchema = z
  .object({
    status: z
      .enum(['ok', 'degraded'])
      .meta({ description: 'degraded: the database is unreachable and the cached catalogue is served.' }),
    offeringCount: z.int(),
    lastSuccessfulSyncAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
