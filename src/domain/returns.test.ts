import { buildOffering } from '../../test/buildOffering';
import { buildAllocation, buildPersonalData, buildSale } from '../../test/builders';
import { applySaleEdit } from './applySaleEdit';
import { getOfferingIndex } from './offering';
import { groupReturns, listRealizedSales, summarizeYear } from './returns';
import { getAllocationValues, saleFormSchema } from './saleForm';

const offeringIndex = getOfferingIndex([buildOffering()]);

it('gives tax 720, fee 2,000 and profit 213,280 for 12 shares at 12,000 sold at 30,000 on 2026-09-10', () => {
  const allocation = buildAllocation();
  const enteredValues = {
    date: '2026-09-10',
    quantity: '12',
    unitPrice: '30,000',
    commission: '',
    tax: '',
  };
  const fields = saleFormSchema.parse({
    ...getAllocationValues(allocation, offeringIndex),
    ...enteredValues,
  });

  const result = applySaleEdit(
    buildPersonalData({ allocations: [allocation] }),
    { saleId: 's_1', fields },
    offeringIndex,
  );

  if (result.status !== 'applied') throw new Error(`status is ${result.status}`);
  expect(listRealizedSales(result.data.allocations, result.data.sales, offeringIndex)).toMatchObject([
    { sale: { tax: 720 }, subscriptionFee: 2_000, amounts: { profit: 213_280 } },
  ]);
});

it('charges the subscription fee on the earliest sale only', () => {
  const sales = [
    buildSale({ id: 's_late', date: '2026-10-01', quantity: 6 }),
    buildSale({ id: 's_early', quantity: 6 }),
  ];

  expect(listRealizedSales([buildAllocation()], sales, offeringIndex)).toMatchObject([
    { sale: { id: 's_early' }, subscriptionFee: 2_000 },
    { sale: { id: 's_late' }, subscriptionFee: 0 },
  ]);
});

it('excludes a sale with an unknown offer price from the totals', () => {
  const realizedSales = listRealizedSales(
    [buildAllocation({ offeringId: null })],
    [buildSale()],
    offeringIndex,
  );

  expect(summarizeYear(realizedSales, '2026')).toMatchObject({ profit: 0, returnRate: null });
});

it('assigns a loss to the month of its sale', () => {
  const realizedSales = listRealizedSales(
    [buildAllocation()],
    [buildSale({ unitPrice: 10_000, tax: 240, commission: 60 })],
    offeringIndex,
  );

  const activeMonths = summarizeYear(realizedSales, '2026').months.filter(({ profit }) => profit !== 0);

  expect(activeMonths).toEqual([{ month: '2026-09', profit: -26_300 }]);
});

it('groups by brokerage with the highest profit first', () => {
  const allocations = [
    buildAllocation(),
    buildAllocation({ id: 'a_2', brokerage: 'KB증권', subscriptionFee: 0 }),
  ];
  const realizedSales = listRealizedSales(
    allocations,
    [buildSale(), buildSale({ id: 's_2', allocationId: 'a_2' })],
    offeringIndex,
  );

  expect(groupReturns(realizedSales, 'brokerage')).toMatchObject([
    { key: 'KB증권', profit: 215_280 },
    { key: '샘플증권', profit: 213_280 },
  ]);
});
