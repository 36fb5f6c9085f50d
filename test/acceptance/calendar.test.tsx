import { screen } from 'expo-router/testing-library';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/catalogueApi';
import { buildOffering } from '../buildOffering';
import { createTestDevice } from '../createTestDevice';
import {
  advanceTime,
  disconnectDevice,
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../renderApp';

/** A day's accessible name ends with the names of its dots. */
function listMarkedDays() {
  return screen
    .queryAllByLabelText(/\d, (Opens|Closes|Refund|Listing)/)
    .map((day) => day.props.accessibilityLabel);
}

const SEPTEMBER_OFFERING = buildOffering({
  subStart: '2026-09-14',
  subEnd: '2026-09-15',
  refundDate: '2026-09-17',
  listingDate: null,
});

it('check 9: marks the subscription start, subscription end and refund days', async () => {
  await renderApp('/', { offerings: [SEPTEMBER_OFFERING] });

  expect(listMarkedDays()).toEqual([
    'Monday, September 14, Opens',
    'Tuesday, September 15, Closes',
    'Thursday, September 17, Refund',
  ]);
});

it('check 9: "Favorites only" hides an offering that is not starred', async () => {
  await renderApp('/', { offerings: [SEPTEMBER_OFFERING] });

  await pressElement('checkbox', 'Favorites only');

  expect(listMarkedDays()).toEqual([]);
});

it('check 9: "Favorites only" shows the offering once it is starred', async () => {
  await renderApp('/', { offerings: [SEPTEMBER_OFFERING] });
  await pressElement('radio', /September 14/);

  await pressButton('Add 가나바이오 to favorites');
  await pressElement('checkbox', 'Favorites only');

  expect(listMarkedDays()).toHaveLength(3);
});

it('check 10: shows the cached calendar with "Last updated" when reopened offline', async () => {
  const device = createTestDevice({ offerings: [] });
  device.server.offerings = [SEPTEMBER_OFFERING];
  await launchApp(device);

  disconnectDevice(device);
  jest.setSystemTime(new Date('2026-09-03T12:00+09:00'));
  await restartApp(device);

  expect(screen.getByText('Last updated Sep 2, 17:00 KST')).toBeVisible();
  expect(listMarkedDays()).toHaveLength(3);
});

it('shows the cached calendar without waiting for the server', async () => {
  const device = createTestDevice({ offerings: [SEPTEMBER_OFFERING] });
  device.server.fault = 'unresponsive';

  await launchApp(device);

  expect(listMarkedDays()).toHaveLength(3);
});

it('shows a toast when the sync fails', async () => {
  const device = createTestDevice();
  device.server.fault = { status: 403, body: '' };

  await launchApp(device);

  expect(screen.getByText('Could not refresh the offerings.')).toBeVisible();
});

it('loads the calendar through Retry after a first launch offline', async () => {
  const device = createTestDevice({ offerings: [SEPTEMBER_OFFERING] });
  device.storage.values.delete('gongmo-bell/catalogue');
  disconnectDevice(device);
  await launchApp(device);
  await advanceTime(REQUEST_TIMEOUT_MS);

  device.server.fault = null;
  await pressButton('Retry');

  expect(listMarkedDays()).toHaveLength(3);
});

it('lists the next events when the selected day has none', async () => {
  await renderApp('/', { offerings: [SEPTEMBER_OFFERING] });

  expect(screen.getByText('No events on Sep 2')).toBeVisible();
  expect(screen.getByText('Mon, Sep 14 · 샘플증권')).toBeVisible();
});

it("opens an offering's detail from the day's list", async () => {
  await renderApp('/', { offerings: [SEPTEMBER_OFFERING] });
  await pressElement('radio', /September 15/);

  await pressButton(/샘플증권/);

  expect(screen.getByRole('heading', { name: '가나바이오' })).toBeVisible();
});

it('shows the empty state for a month without events', async () => {
  await renderApp('/');

  await pressButton('Next month');

  expect(screen.getByText('No offerings scheduled.')).toBeVisible();
});

it('returns to the current month through Today', async () => {
  await renderApp('/');
  await pressButton('Next month');

  await pressButton('Today');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Wednesday, September 2');
});

it('marks no day for a withdrawn offering', async () => {
  await renderApp('/', { offerings: [{ ...SEPTEMBER_OFFERING, status: 'withdrawn' }] });

  expect(screen.getByText('No offerings scheduled.')).toBeVisible();
  expect(listMarkedDays()).toEqual([]);
});
