import { buildAllocation, buildPersonalData, buildSale } from '../../test/builders';
import { applySaleEdit } from './applySaleEdit';

const data = buildPersonalData({
  allocations: [buildAllocation({ quantity: 12 })],
  sales: [buildSale({ id: 's_1', quantity: 5 }), buildSale({ id: 's_2', quantity: 4 })],
});
const fields = {
  allocationId: 'a_1',
  date: '2026-09-10',
  unitPrice: 30_000,
  offerPrice: 12_000,
  commission: 0,
  tax: null,
  subscriptionFee: 2_000,
};

it.each([
  ['s_new', 3, 'applied'],
  ['s_new', 4, 'exceedsHolding'],
  ['s_1', 8, 'applied'],
  ['s_1', 9, 'exceedsHolding'],
])('with 5 and 4 of 12 shares sold, saving %s with %d shares is %s', (saleId, quantity, expectedStatus) => {
  expect(applySaleEdit(data, { saleId, fields: { ...fields, quantity } }, new Map()).status).toBe(
    expectedStatus,
  );
});
