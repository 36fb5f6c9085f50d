import { isWeekendOrHoliday } from './holidays';

it.each([
  ['Chuseok', '2026-09-25', true],
  ['a Saturday', '2026-09-12', true],
  ['a Monday', '2026-09-14', false],
  ['a weekday in a year without holiday data', '2040-03-06', false],
])('reports %s (%s) as %s', (_description, date, expectedResult) => {
  expect(isWeekendOrHoliday(date)).toBe(expectedResult);
});
