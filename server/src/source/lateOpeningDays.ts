import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getErrorMessage } from '../lib/errors.ts';
import type { SourceRow } from './sourceRowSchema.ts';

const DATA_FILE = 'data/late-opening-days.json';
const REGULAR_OPENING_TIME = '09:00';
const LATE_OPENING_TIME = '10:00';

/** Reads the days on which the market opens late: the year's first trading day and the college entrance exam. */
export async function readLateOpeningDays(): Promise<string[]> {
  try {
    const text = await readFile(new URL(`../../${DATA_FILE}`, import.meta.url), 'utf8');
    return z.array(z.iso.date()).parse(JSON.parse(text));
  } catch (error) {
    throw new Error(`Cannot read ${DATA_FILE}: ${getErrorMessage(error)}`, { cause: error });
  }
}

export function getOpeningTime(date: string | null, lateOpeningDays: string[]): string {
  return date !== null && lateOpeningDays.includes(date) ? LATE_OPENING_TIME : REGULAR_OPENING_TIME;
}

export function describeMissingYears(rows: SourceRow[], lateOpeningDays: string[]): string[] {
  const listingYears = new Set(rows.flatMap((row) => row.listingDate?.slice(0, 4) ?? []));
  return [...listingYears]
    .filter((year) => !lateOpeningDays.some((day) => day.startsWith(year)))
    .map(
      (year) =>
        `${DATA_FILE} has no day in ${year}, so every empty listingTime in ${year} is ${REGULAR_OPENING_TIME}`,
    );
}
