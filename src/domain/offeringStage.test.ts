import { buildOffering } from '../../test/buildOffering';
import { getOfferingStage, sortOfferingsForPicker } from './offeringStage';

it.each([
  ['2026-08-30', 'upcoming'],
  ['2026-08-31', 'open'],
  ['2026-09-01', 'open'],
  ['2026-09-10', 'awaitingListing'],
  ['2026-09-11', 'listed'],
])('on %s the example offering is %s', (today, expectedStage) => {
  expect(getOfferingStage(buildOffering(), today)).toBe(expectedStage);
});

it('does not await the listing of a subscription that ended long ago', () => {
  expect(getOfferingStage(buildOffering({ listingDate: null }), '2027-09-01')).toBe('closed');
});

it('sorts recent subscriptions before older, upcoming and withdrawn ones', () => {
  const offerings = [
    buildOffering({ id: 'withdrawn', status: 'withdrawn' }),
    buildOffering({ id: 'upcoming', subStart: '2026-10-01', subEnd: '2026-10-02' }),
    buildOffering({ id: 'older', subStart: '2025-03-03', subEnd: '2025-03-04' }),
    buildOffering({ id: 'recent' }),
  ];

  expect(sortOfferingsForPicker(offerings, '2026-09-02').map(({ id }) => id)).toEqual([
    'recent',
    'older',
    'upcoming',
    'withdrawn',
  ]);
});
