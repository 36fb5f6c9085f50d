import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addDays } from '../src/lib/dates.ts';
import type { FinancialPeriod } from '../src/schemas/financialPeriod.ts';
import {
  addWeekdays,
  buildScheduleFromListing,
  buildScheduleFromSubEnd,
  buildScheduleFromSubStart,
  type Schedule,
} from './sampleSchedules.ts';

const HUNDRED_MILLION = 100_000_000;
// A half-year report appears about 230 days into its year.
const HALF_YEAR_REPORT_DELAY_DAYS = 230;

/** A row of sampleOfferings.csv. Its other columns are those of a catalogue source. */
interface SampleRow {
  id: string;
  finalPrice: string;
  /** Weekdays from today to subStart; empty for an offering with a pinned schedule. */
  subStartOffset: string;
  /** "revenue/operating income/net income" in 100 million KRW: full years, then a half year. */
  financials: string;
}

type PinnedSchedule = Schedule & { listingTime?: string };

/** These schedules hold their stage on every day of the week, so some of their dates fall on weekends. */
function buildPinnedSchedules(today: string): Record<string, PinnedSchedule> {
  return {
    o_101: {
      ...buildScheduleFromSubEnd(addDays(today, -1)),
      listingDate: addWeekdays(addDays(today, 4), 1),
      listingTime: '09:00',
    },
    o_102: { ...buildScheduleFromListing(addDays(today, 1)), listingTime: '09:00' },
    o_103: buildScheduleFromListing(today),
    o_104: buildScheduleFromSubEnd(today),
    o_105: buildScheduleFromSubStart(today),
    o_106: { ...buildScheduleFromSubEnd(addWeekdays(today, -3)), listingDate: null },
  };
}

/** A listing date is announced only after the final price. */
function buildRegularSchedule(subStart: string, hasFinalPrice: boolean): Schedule {
  const schedule = buildScheduleFromSubStart(subStart);
  return hasFinalPrice ? schedule : { ...schedule, listingDate: null };
}

function buildFinancialPeriods(financials: string, subStart: string): FinancialPeriod[] {
  const interimYear = Number(addDays(subStart, -HALF_YEAR_REPORT_DELAY_DAYS).slice(0, 4));
  const entries = financials.split(' ').filter(Boolean);
  return entries.map((entry, index) => {
    const [revenue = null, operatingIncome = null, netIncome = null] = entry
      .split('/')
      .map((amount) => Number(amount) * HUNDRED_MILLION);
    const ageInYears = entries.length - 1 - index;
    return {
      fiscalYear: interimYear - ageInYears,
      monthCount: ageInYears === 0 ? 6 : 12,
      revenue,
      operatingIncome,
      netIncome,
    };
  });
}

/** Returns fictional offerings in the JSON source format, dated relative to `today` (YYYY-MM-DD). */
export function buildSampleCatalogue(today: string): object[] {
  const rows = parse<SampleRow>(readFileSync(new URL('sampleOfferings.csv', import.meta.url)), {
    columns: true,
  });
  const pinnedSchedules = buildPinnedSchedules(today);
  return rows.map(({ subStartOffset, financials, ...fields }) => {
    const schedule =
      pinnedSchedules[fields.id] ??
      buildRegularSchedule(addWeekdays(today, Number(subStartOffset)), fields.finalPrice !== '');
    const filingReceiptNumber = `${addWeekdays(schedule.subStart, -35).replaceAll('-', '')}999999`;
    return {
      ...fields,
      ...schedule,
      filingReceiptNumber,
      financialPeriods: buildFinancialPeriods(financials, schedule.subStart),
    };
  });
}
