import { z } from 'zod';

const priceSchema = z.int().positive().nullable().meta({ description: 'KRW per share.' });

export const offeringSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    aliases: z.array(z.string()).meta({ description: 'Other names that brokerages use for the stock.' }),
    status: z.enum(['active', 'withdrawn']),
    market: z.enum(['KOSPI', 'KOSDAQ', 'KONEX']),
    brokerages: z.array(z.string()),
    priceBandLow: priceSchema,
    priceBandHigh: priceSchema,
    finalPrice: priceSchema,
    subStart: z.iso.date(),
    subEnd: z.iso.date(),
    refundDate: z.iso.date().nullable(),
    listingDate: z.iso.date().nullable(),
    listingTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .meta({ description: 'HH:mm in KST.' }),
    competitionRate: z
      .number()
      .nonnegative()
      .nullable()
      .meta({ description: 'Institutional demand, as n in n:1.' }),
    lockupRate: z
      .number()
      .min(0)
      .max(100)
      .nullable()
      .meta({ description: 'Percent of institutional demand.' }),
    offeredShareCount: z.int().positive().nullable(),
    industry: z.string().nullable(),
    stockCode: z.string().nullable(),
    corpCode: z.string().nullable().meta({ description: "The issuer's 8-digit DART code." }),
    filingReceiptNumber: z.string().nullable().meta({ description: 'A 14-digit DART receipt number.' }),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Offering' });

export type Offering = z.infer<typeof offeringSchema>;

export const offeringsQuerySchema = z.object({
  updatedSince: z.iso
    .datetime({ offset: true })
    .optional()
    .meta({ description: 'Returns only the offerings whose updatedAt is later than this timestamp.' }),
});

export const offeringParamsSchema = z.object({ id: z.string().min(1).max(64) });
