import { describe, expect, it } from 'vitest';
import { buildSampleCatalogue } from '../../dev/sampleCatalogue.ts';
import { isWeekday } from '../../dev/sampleSchedules.ts';
import { addDays } from '../../src/lib/dates.ts';
import { parseSource } from '../support/source.ts';

const WEEK = Array.from({ length: 7 }, (_, index) => addDays('2026-09-07', index));

describe.each(WEEK)('on %s', (today) => {
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const { rows } = parseSource(JSON.stringify(buildSampleCatalogue(today)));
  const rowsById = Object.fromEntries(rows.map((row) => [row.id, row]));

  it('has an offering in every stage', () => {
    expect(rowsById).toMatchObject({
      o_101: {
        subEnd: yesterday,
        listingDate: expect.toBeOneOf([5, 6, 7].map((dayCount) => addDays(today, dayCount))),
      },
      o_102: { listingDate: tomorrow },
      o_103: { listingDate: today },
      o_104: { subEnd: today },
      o_105: { subStart: today },
      o_106: { subEnd: expect.toSatisfy((date) => date < today), listingDate: null },
      o_107: { subStart: expect.toSatisfy((date) => date >= addDays(today, 3)), finalPrice: null },
      o_116: { status: 'withdrawn' },
      o_118: { listingDate: expect.toSatisfy((date) => date < today) },
    });
  });

  it('has no weekend date other than yesterday, today and tomorrow', () => {
    const dates = rows.flatMap((row) => [row.subStart, row.subEnd, row.refundDate, row.listingDate]);
    expect(dates.filter((date) => date && !isWeekday(date) && (date < yesterday || date > tomorrow))).toEqual(
      [],
    );
  });
});
