import { buildOffering } from '../../test/buildOffering';
import { buildAllocation, buildPersonalData, NOW } from '../../test/builders';
import { planAlerts } from './planAlerts';

const HOLDING = buildPersonalData({ allocations: [buildAllocation()] });
const favorites = [{ offeringId: 'o_starred', createdAt: NOW.toISOString() }];
const starredOffering = buildOffering({
  id: 'o_starred',
  subStart: '2026-09-03',
  subEnd: '2026-09-04',
  listingDate: null,
});

it('skips an alert whose fireAt is not in the future', () => {
  const plan = planAlerts(HOLDING, [buildOffering()], new Date('2026-09-10T08:45+09:00'));

  expect(plan).toMatchObject([{ leadMinutes: 5 }]);
});

it('counts back from a late listing time', () => {
  const [firstAlert] = planAlerts(HOLDING, [buildOffering({ listingTime: '10:00' })], NOW);

  expect(firstAlert?.fireAt).toEqual(new Date('2026-09-10T09:30+09:00'));
});

it.each([{ listingDate: null }, { status: 'withdrawn' }] as const)(
  'plans no listing alert for %j',
  (overrides) => {
    expect(planAlerts(HOLDING, [buildOffering(overrides)], NOW)).toEqual([]);
  },
);

it('plans no reminder for a withdrawn favorite', () => {
  expect(
    planAlerts(buildPersonalData({ favorites }), [{ ...starredOffering, status: 'withdrawn' }], NOW),
  ).toEqual([]);
});

it('gives earlier reminders only the capacity that 63 listing alerts leave', () => {
  const allocations = Array.from({ length: 21 }, (_, index) => buildAllocation({ id: `a_${index}` }));

  const plan = planAlerts(
    buildPersonalData({ allocations, favorites }),
    [buildOffering(), starredOffering],
    NOW,
  );

  expect(plan.map(({ kind }) => kind)).toEqual(['subStart', ...Array(63).fill('listing')]);
});
