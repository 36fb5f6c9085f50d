import { calculateSaleTax } from './sale';

it.each([
  ['2020-12-30', 'KOSDAQ', 2_500],
  ['2022-12-29', 'KOSPI', 2_300],
  ['2023-01-02', 'KOSDAQ', 2_000],
  ['2024-06-03', 'KOSDAQ', 1_800],
  ['2025-12-30', 'KOSPI', 1_500],
  ['2026-01-02', 'KOSDAQ', 2_000],
  ['2026-01-02', 'KONEX', 1_000],
] as const)('taxes 1,000,000 sold on %s on %s with %d', (date, market, expectedTax) => {
  expect(calculateSaleTax({ date, quantity: 100, unitPrice: 10_000 }, market)).toBe(expectedTax);
});

it('rounds the tax down to a whole won', () => {
  expect(calculateSaleTax({ date: '2026-09-10', quantity: 1, unitPrice: 2_495 }, 'KOSDAQ')).toBe(4);
});
