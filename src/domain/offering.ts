import * as z from 'zod';
import { memoizeByReference } from './collections';
import { toInstant, type KstDate } from './kst';

export const SUBSCRIPTION_CLOSING_TIME = '16:00';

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

/** Accepts a null key, so that a free-text allocation's offeringId can be looked up directly. */
export type OfferingIndex = ReadonlyMap<string | null, Offering>;

export const getOfferingIndex = memoizeByReference(
  (offerings: Offering[]): OfferingIndex => new Map(offerings.map((offering) => [offering.id, offering])),
);

/** Returns null when the listing is not scheduled or the offering is withdrawn. */
export function getListingDate(offering: Offering | undefined): KstDate | null {
  return offering?.status === 'active' ? offering.listingDate : null;
}

/** False when the listing date is unknown, since the catalogue can learn it after the listing. */
export function isBeforeListing(date: KstDate, offering: Offering | undefined): boolean {
  return date < (getListingDate(offering) ?? date);
}

export function getListingInstant(offering: Offering): Date | null {
  const listingDate = getListingDate(offering);
  return listingDate === null ? null : toInstant(listingDate, offering.listingTime);
}

export function isSpac({ name }: Offering): boolean {
  return /기업인수목적|\d+호\s*스팩|스팩\s*\d+호/.test(name);
}
