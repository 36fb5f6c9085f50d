import { screen } from 'expo-router/testing-library';
import { buildOffering } from '../buildOffering';
import { buildAllocation } from '../builders';
import { advanceTime, pressElement, renderApp } from '../renderApp';

it('orders the groups as upcoming, Listing TBA, listed, withdrawn', async () => {
  const offerings = [
    buildOffering({ id: 'o_1', status: 'withdrawn' }),
    buildOffering({ id: 'o_2', listingDate: '2026-09-01' }),
    buildOffering({ id: 'o_3', listingDate: null }),
    buildOffering({ id: 'o_4', listingDate: '2026-09-05' }),
  ];

  await renderApp('/my-ipos', {
    offerings,
    allocations: offerings.map(({ id }) => buildAllocation({ id, offeringId: id })),
  });

  const badges = screen.getAllByText(/^(D-\d|Listing TBA|Listed|Withdrawn)$/);
  expect(badges.map(({ props }) => props.children)).toEqual(['D-3', 'Listing TBA', 'Listed', 'Withdrawn']);
});

it('changes D-1 to D-Day at midnight in Korea while the app is open', async () => {
  jest.setSystemTime(new Date('2026-09-09T23:59:30+09:00'));
  await renderApp('/my-ipos', { allocations: [buildAllocation()] });
  expect(screen.getByText('D-1')).toBeVisible();

  await advanceTime(30_000);

  expect(screen.getByText('D-Day')).toBeVisible();
});

it('counts down to the listing on its day', async () => {
  jest.setSystemTime(new Date('2026-09-10T08:12+09:00'));

  await renderApp('/my-ipos', { allocations: [buildAllocation()] });

  expect(screen.getByText('in 48 min')).toBeVisible();
  expect(screen.getByText('Next alert 08:30')).toBeVisible();
});

it('totals the shares of each brokerage across offerings', async () => {
  const offerings = [buildOffering(), buildOffering({ id: 'o_102', finalPrice: 2_000 })];
  const allocations = [buildAllocation(), buildAllocation({ id: 'a_2', offeringId: 'o_102', quantity: 30 })];
  await renderApp('/my-ipos', { offerings, allocations });

  await pressElement('radio', 'Brokerage');

  expect(screen.getByText('2 allocations · 42 shares held')).toBeVisible();
});

it('renders only the first rows of 2,000 allocations', async () => {
  const allocations = Array.from({ length: 2_000 }, (_, index) =>
    buildAllocation({ id: `a_${index}`, offeringId: null, nameText: `종목 ${index}` }),
  );

  await renderApp('/my-ipos', { allocations });

  expect(screen.getAllByText(/^종목 \d+$/).length).toBeLessThan(30);
});
