import { expect } from 'vitest';
import { listOfferings } from '../../src/repositories/offerings.ts';
import { buildPeriod, buildRow, getOffering, listRunStatuses, syncRows } from '../support/catalogue.ts';
import { it } from '../support/fixtures.ts';

const OTHER_ROW = buildRow({ id: 'o_102', name: '마루에너지' });

it('changes nothing when the same source is imported again', async ({ pool }) => {
  const rows = [
    buildRow({ lockupRate: 8.98, financialPeriods: [buildPeriod(2025), buildPeriod(2024)] }),
    OTHER_ROW,
  ];
  await syncRows(pool, rows);
  const expectedOfferings = await listOfferings(pool);
  await syncRows(pool, rows);
  expect(await listOfferings(pool)).toEqual(expectedOfferings);
});

it('advances updatedAt of the changed offering only', async ({ pool }) => {
  await syncRows(pool, [buildRow(), OTHER_ROW]);
  const { updatedAt } = await getOffering(pool);
  await syncRows(pool, [buildRow({ finalPrice: 13000 }), OTHER_ROW]);
  const updatedOfferings = (await listOfferings(pool)).filter((offering) => offering.updatedAt > updatedAt);
  expect(updatedOfferings).toMatchObject([{ id: 'o_101', finalPrice: 13000 }]);
});

it('uses a later updatedAt than every earlier one after the clock moved back', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await pool.query("UPDATE offerings SET updated_at = '2090-01-01T00:00:00Z'");
  await syncRows(pool, [buildRow(), OTHER_ROW]);
  expect((await getOffering(pool, 'o_102')).updatedAt).toBe('2090-01-01T00:00:00.001Z');
});

it('stores text with SQL and array syntax unchanged', async ({ pool }) => {
  const name = `'); DROP TABLE offerings; --{"a",\\b}`;
  await syncRows(pool, [buildRow({ name, aliases: [name] })]);
  expect(await getOffering(pool)).toMatchObject({ name, aliases: [name] });
});

it('imports no row when one is invalid', async ({ pool }) => {
  await expect(syncRows(pool, [OTHER_ROW, buildRow({ market: 'NYSE' })])).rejects.toThrow('row 2');
  expect(await listOfferings(pool)).toEqual([]);
});

it('keeps an offering that the source no longer has', async ({ pool }) => {
  await syncRows(pool, [buildRow(), OTHER_ROW]);
  const expectedOfferings = await listOfferings(pool);
  expect(await syncRows(pool, [buildRow()])).toContain('lacks 1 stored offering(s), which remain: ["o_102"]');
  expect(await listOfferings(pool)).toEqual(expectedOfferings);
});

it('withdraws an offering through status', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await syncRows(pool, [buildRow({ status: '철회' })]);
  expect((await getOffering(pool)).status).toBe('withdrawn');
});

it('keeps the values of a column that the source lacks', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await syncRows(pool, [buildRow({ listingDate: undefined })]);
  expect((await getOffering(pool)).listingDate).toBe('2026-09-10');
});

it('clears a value whose cell is empty', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await syncRows(pool, [buildRow({ listingDate: '' })]);
  expect((await getOffering(pool)).listingDate).toBeNull();
});

it.for([
  { listingDate: '2026-11-18', listingTime: null, expectedTime: '09:00' },
  { listingDate: '2026-11-19', listingTime: null, expectedTime: '10:00' },
  { listingDate: '2026-11-19', listingTime: '09:30', expectedTime: '09:30' },
  { listingDate: null, listingTime: null, expectedTime: '09:00' },
])(
  'lists at $expectedTime on $listingDate with listingTime $listingTime',
  async ({ expectedTime, ...fields }, { pool }) => {
    await syncRows(pool, [buildRow(fields)]);
    expect((await getOffering(pool)).listingTime).toBe(expectedTime);
  },
);

it('reports a listing year that the late-opening days do not cover', async ({ pool }) => {
  expect(await syncRows(pool, [buildRow({ listingDate: '2090-01-03' })])).toContain(
    'late-opening-days.json has no day in 2090',
  );
});

it('records each run', async ({ pool }) => {
  await syncRows(pool, [buildRow()]);
  await expect(syncRows(pool, [])).rejects.toThrow('has no offerings');
  expect(await listRunStatuses(pool)).toEqual(['succeeded', 'failed']);
});

it('refuses a run while another is in progress', async ({ pool }) => {
  const readSource = async () => {
    await expect(syncRows(pool, [OTHER_ROW])).rejects.toThrow('Another catalogue sync is running');
    return JSON.stringify([buildRow()]);
  };
  await syncRows(pool, [], { readSource });
  expect(await listOfferings(pool)).toMatchObject([{ id: 'o_101' }]);
});

it('refuses to add to a catalogue of another origin', async ({ pool }) => {
  await syncRows(pool, [buildRow()], { origin: 'development sample' });
  await expect(syncRows(pool, [OTHER_ROW])).rejects.toThrow('origin "development sample", not "production"');
});
