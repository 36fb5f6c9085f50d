import * as z from 'zod';

export const offeringSchema = z.object({
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  status: z.enum(['active', 'withdrawn']),
  market: z.enum(['KOSPI', 'KOSDAQ', 'KONEX']),
  brokerages: z.array(z.string()),
  priceBandLow: z.number().nullable(),
  priceBandHigh: z.number().nullable(),
  finalPrice: z.number().nullable(),
  subStart: z.iso.date(),
  subEnd: z.iso.date(),
  refundDate: z.iso.date().nullable(),
  listingDate: z.iso.date().nullable(),
  listingTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  competitionRate: z.number().nullable(),
  lockupRate: z.number().nullable(),
  offeredShareCount: z.number().nullable(),
  industry: z.string().nullable(),
  stockCode: z.string().nullable(),
  corpCode: z.string().nullable(),
  filingReceiptNumber: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});

export type Offering = z.infer<typeof offeringSchema>;
export type Market = Offering['market'];
