import type { Queryable } from '../lib/database.ts';
import type { FinancialPeriod } from '../schemas/financialPeriod.ts';
import type { Offering } from '../schemas/offering.ts';
import type { SourceRow } from '../source/sourceRowSchema.ts';

export interface OfferingValues extends Omit<Offering, 'updatedAt'> {
  businessSummary: string | null;
  financialPeriods: FinancialPeriod[];
}

export interface OfferingWrite extends OfferingValues {
  sourceRow: SourceRow;
  /** Null takes this import's timestamp. */
  updatedAt: string | null;
}

export interface StoredOffering extends OfferingWrite {
  updatedAt: string;
}

const COLUMNS: Record<keyof OfferingWrite, string> = {
  id: 'id',
  name: 'name',
  aliases: 'aliases',
  status: 'status',
  market: 'market',
  brokerages: 'brokerages',
  priceBandLow: 'price_band_low',
  priceBandHigh: 'price_band_high',
  finalPrice: 'final_price',
  subStart: 'sub_start',
  subEnd: 'sub_end',
  refundDate: 'refund_date',
  listingDate: 'listing_date',
  listingTime: 'listing_time',
  competitionRate: 'competition_rate',
  lockupRate: 'lockup_rate',
  offeredShareCount: 'offered_share_count',
  industry: 'industry',
  stockCode: 'stock_code',
  corpCode: 'corp_code',
  filingReceiptNumber: 'filing_receipt_number',
  businessSummary: 'business_summary',
  financialPeriods: 'financial_periods',
  sourceRow: 'source_row',
  updatedAt: 'updated_at',
};

const FIELDS = Object.keys(COLUMNS) as (keyof OfferingWrite)[];

const SELECT_LIST = FIELDS.map((field) => `${COLUMNS[field]} AS "${field}"`).join(', ');

const UPDATE_LIST = FIELDS.map((field) => `${COLUMNS[field]} = EXCLUDED.${COLUMNS[field]}`).join(', ');

export async function listOfferings(database: Queryable): Promise<StoredOffering[]> {
  const { rows } = await database.query<StoredOffering>(
    `SELECT ${SELECT_LIST} FROM offerings ORDER BY sub_start, id`,
  );
  return rows;
}

/**
 * Returns a timestamp later than every updatedAt and generatedAt, even if the clock has moved back.
 * A client that uses the latest updatedAt as its cursor therefore misses no import. Needs the sync lock.
 */
async function getNextUpdatedAt(database: Queryable): Promise<string> {
  const { rows } = await database.query<{ updatedAt: string }>(
    `SELECT GREATEST(
       date_trunc('milliseconds', clock_timestamp()),
       (SELECT max(updated_at) FROM offerings) + interval '1 millisecond',
       (SELECT max(generated_at) FROM analyses) + interval '1 millisecond'
     ) AS "updatedAt"`,
  );
  return rows[0]!.updatedAt;
}

export async function upsertOfferings(database: Queryable, offerings: OfferingWrite[]): Promise<void> {
  if (offerings.length === 0) return;
  const nextUpdatedAt = await getNextUpdatedAt(database);
  const rows = offerings.map((offering) => ({
    ...Object.fromEntries(FIELDS.map((field) => [COLUMNS[field], offering[field]])),
    updated_at: offering.updatedAt ?? nextUpdatedAt,
  }));
  await database.query(
    `INSERT INTO offerings SELECT * FROM json_populate_recordset(NULL::offerings, $1)
     ON CONFLICT (id) DO UPDATE SET ${UPDATE_LIST}`,
    [JSON.stringify(rows)],
  );
}
