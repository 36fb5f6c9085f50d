import type pg from 'pg';
import { PRODUCTION_ORIGIN, syncCatalogue, type SyncOptions } from '../../src/jobs/syncCatalogue.ts';
import { listOfferings } from '../../src/repositories/offerings.ts';

export function buildRow(overrides: object = {}) {
  return {
    id: 'o_101',
    name: '가나바이오',
    market: 'KOSDAQ',
    brokerages: ['샘플증권'],
    priceBandLow: 10000,
    priceBandHigh: 12000,
    finalPrice: 12000,
    subStart: '2026-08-31',
    subEnd: '2026-09-01',
    refundDate: '2026-09-04',
    listingDate: '2026-09-10',
    listingTime: '09:00',
    competitionRate: 812.4,
    ...overrides,
  };
}

export function buildPeriod(fiscalYear: number, monthCount = 12) {
  return { fiscalYear, monthCount, revenue: 24e9, operatingIncome: -3.4e9, netIncome: null };
}

export function createRecordingLogger() {
  const messages: string[] = [];
  const recordMessage = (message: string) => messages.push(message);
  return { messages, info: recordMessage, warn: recordMessage, error: recordMessage };
}

/** Runs the sync job on a JSON source and returns its log. */
export async function syncRows(pool: pg.Pool, rows: object[], options: Partial<SyncOptions> = {}) {
  const logger = createRecordingLogger();
  await syncCatalogue(
    pool,
    { origin: PRODUCTION_ORIGIN, readSource: async () => JSON.stringify(rows), ...options },
    logger,
  );
  return logger.messages.join('\n');
}

export async function getOffering(pool: pg.Pool, id = 'o_101') {
  return (await listOfferings(pool)).find((offering) => offering.id === id)!;
}

export async function listRunStatuses(pool: pg.Pool) {
  const { rows } = await pool.query('SELECT status FROM sync_runs ORDER BY id');
  return rows.map((row) => row.status);
}
