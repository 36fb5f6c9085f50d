import { addDays, countDaysBetween, toInstant, toKstDate } from './kst';

describe('conversion to Korean time', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['2026-09-09T14:59:59Z', '2026-09-09'],
    ['2026-09-09T15:00:00Z', '2026-09-10'],
  ])('converts %s to %s', (timestamp, expectedDate) => {
    expect(toKstDate(new Date(timestamp))).toBe(expectedDate);
  });

  it('works when Intl.DateTimeFormat throws', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('timeZone is not supported');
    });

    jest.isolateModules(() => {
      const isolatedModule = jest.requireActual('./kst');
      expect(isolatedModule.toKstDateTime(new Date('2026-09-09T23:30:00Z')).getHours()).toBe(8);
    });
  });
});

it('toInstant reads the time as Korean time', () => {
  expect(toInstant('2026-09-10', '09:00').toISOString()).toBe('2026-09-10T00:00:00.000Z');
});

it('countDaysBetween counts calendar days across a year boundary', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

it('addDays includes a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
