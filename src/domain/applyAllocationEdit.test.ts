import { buildAllocation, buildPersonalData, buildSale, NOW } from '../../test/builders';
import { applyAllocationEdit } from './applyAllocationEdit';

const fields = {
  offeringId: 'o_101',
  nameText: '가나바이오',
  brokerage: '샘플증권',
  holderId: null,
  quantity: 5,
  alertLeadMinutes: [],
  memo: null,
};

it('allows the same offering and brokerage for another holder', () => {
  const data = buildPersonalData({ allocations: [buildAllocation({ holderId: 'h_1' })] });

  expect(applyAllocationEdit(data, { allocationId: 'a_2', fields }, NOW).status).toBe('applied');
});

it('treats free-text names that differ only in spacing and case as duplicates', () => {
  const data = buildPersonalData({
    allocations: [buildAllocation({ offeringId: null, nameText: 'AB 테크' })],
  });
  const edit = { allocationId: 'a_2', fields: { ...fields, offeringId: null, nameText: 'ab테크' } };

  expect(applyAllocationEdit(data, edit, NOW)).toEqual({ status: 'duplicate', existingQuantity: 12 });
});

it('refuses to replace a quantity with less than was sold', () => {
  const data = buildPersonalData({ allocations: [buildAllocation()], sales: [buildSale({ quantity: 6 })] });

  const result = applyAllocationEdit(
    data,
    { allocationId: 'a_2', fields, duplicateResolution: 'replace' },
    NOW,
  );

  expect(result).toEqual({ status: 'belowSoldQuantity', soldQuantity: 6 });
});

it('loses neither the sales nor the memo of a row that is merged into another', () => {
  const data = buildPersonalData({
    allocations: [buildAllocation({ memo: 'first' }), buildAllocation({ id: 'a_2', brokerage: 'KB증권' })],
    sales: [buildSale({ allocationId: 'a_2', quantity: 2 })],
  });

  const result = applyAllocationEdit(
    data,
    { allocationId: 'a_2', fields: { ...fields, memo: 'second' }, duplicateResolution: 'add' },
    NOW,
  );

  expect(result).toMatchObject({
    data: { allocations: [{ id: 'a_1', memo: 'first\nsecond' }], sales: [{ allocationId: 'a_1' }] },
  });
});
