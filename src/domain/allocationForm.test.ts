import { allocationFormSchema } from './allocationForm';

const VALID_VALUES = {
  stock: { offeringId: null, nameText: '가'.repeat(60) },
  brokerage: '샘플증권',
  holderId: null,
  quantity: '1,000,000',
  alertLeadMinutes: [],
  memo: '',
};

it('accepts the longest name and the largest quantity', () => {
  expect(allocationFormSchema.safeParse(VALID_VALUES).success).toBe(true);
});

it('converts a typed alias to the canonical brokerage', () => {
  expect(allocationFormSchema.parse({ ...VALID_VALUES, brokerage: ' 나무증권 ' }).brokerage).toBe(
    'NH투자증권',
  );
});

it.each([
  ['validation.name', { stock: { offeringId: null, nameText: ' ' } }],
  ['validation.name', { stock: { offeringId: null, nameText: '가'.repeat(61) } }],
  ['validation.brokerageRequired', { brokerage: ' ' }],
  ['validation.quantity', { quantity: '1000001' }],
  ['validation.quantity', { quantity: '' }],
  ['validation.memo', { memo: 'a'.repeat(501) }],
])('reports %s for invalid case %#', (expectedKey, invalidValues) => {
  expect(allocationFormSchema.safeParse({ ...VALID_VALUES, ...invalidValues }).error?.issues).toMatchObject([
    { message: expectedKey },
  ]);
});
