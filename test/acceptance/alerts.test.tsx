import { act, screen } from 'expo-router/testing-library';
import { buildOffering } from '../buildOffering';
import { buildAllocation } from '../builders';
import { createTestDevice } from '../createTestDevice';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  returnToForeground,
} from '../renderApp';

const LISTING_TOMORROW = {
  offerings: [buildOffering({ listingDate: '2026-09-03' })],
  allocations: [buildAllocation()],
};
const UPCOMING_SUBSCRIPTION = {
  offerings: [buildOffering({ subStart: '2026-09-07', subEnd: '2026-09-08', listingDate: null })],
};

it('check 6: schedules alerts at 08:30, 08:45 and 08:55 KST', async () => {
  const { alertScheduler } = await renderApp('/my-ipos', LISTING_TOMORROW);

  expect(alertScheduler.listAlerts()).toMatchObject([
    { fireAt: new Date('2026-09-03T08:30+09:00'), title: '가나바이오 lists in 30 minutes' },
    { fireAt: new Date('2026-09-03T08:45+09:00'), title: '가나바이오 lists in 15 minutes' },
    { fireAt: new Date('2026-09-03T08:55+09:00'), title: '가나바이오 lists in 5 minutes' },
  ]);
});

it('check 7: keeps one alert when the lead times change to 5 only', async () => {
  const { alertScheduler } = await renderApp('/my-ipos', LISTING_TOMORROW);
  await pressButton(/샘플증권/);

  await pressElement('checkbox', '30 min');
  await pressElement('checkbox', '15 min');
  await pressButton('Save');

  expect(alertScheduler.listAlerts()).toMatchObject([{ title: '가나바이오 lists in 5 minutes' }]);
});

it('check 7: leaves no alert when the allocation is deleted', async () => {
  const { alertScheduler } = await renderApp('/my-ipos', LISTING_TOMORROW);
  await pressButton(/샘플증권/);

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(alertScheduler.listAlerts()).toEqual([]);
});

describe('when the permission is revoked', () => {
  async function revokePermission() {
    const device = await renderApp('/my-ipos', LISTING_TOMORROW);
    device.alertScheduler.permissionStatus = 'denied';
    await returnToForeground();
    return device;
  }

  it('leaves nothing scheduled', async () => {
    const { alertScheduler } = await revokePermission();

    expect(alertScheduler.listAlerts()).toEqual([]);
  });

  it('schedules again after the user grants it through the banner', async () => {
    const { alertScheduler } = await revokePermission();

    await pressButton(/^Alerts are off/);

    expect(alertScheduler.listAlerts()).toHaveLength(3);
  });
});

it('shows a banner when the system refuses to schedule', async () => {
  const device = createTestDevice(LISTING_TOMORROW);
  jest.spyOn(device.alertScheduler, 'scheduleAlert').mockRejectedValue(new Error('scheduling failed'));

  await launchApp(device, '/my-ipos');

  expect(screen.getByText(/^Could not schedule the alerts/)).toBeVisible();
});

it('rewrites the scheduled alerts when the language changes', async () => {
  const { alertScheduler } = await renderApp('/settings', LISTING_TOMORROW);

  await pressButton(/Language/);
  await pressElement('radio', '한국어');

  expect(alertScheduler.listAlerts()[0]?.title).toBe('가나바이오 상장 30분 전이에요');
});

it('schedules two subscription reminders for a starred offering', async () => {
  const { alertScheduler } = await renderApp('/offerings', UPCOMING_SUBSCRIPTION);

  await pressButton('Add 가나바이오 to favorites');

  expect(alertScheduler.listAlerts()).toMatchObject([
    { fireAt: new Date('2026-09-07T09:00+09:00'), title: '가나바이오 subscription opens today' },
    { fireAt: new Date('2026-09-08T14:00+09:00'), title: '가나바이오 subscription closes at 16:00 KST' },
  ]);
});

it('cancels the reminders when Settings turns them off', async () => {
  const { alertScheduler } = await renderApp('/offerings', UPCOMING_SUBSCRIPTION);
  await pressButton('Add 가나바이오 to favorites');

  await pressElement('tab', 'Settings');
  await pressElement('switch', /Subscription reminders/);

  expect(alertScheduler.listAlerts()).toEqual([]);
});

it("opens a tapped notification's screen", async () => {
  const { alertScheduler } = await renderApp('/');

  act(() => alertScheduler.tapNotification('/my-ipos'));

  expect(await screen.findByRole('heading', { name: 'My IPOs' })).toBeVisible();
});

it("opens a tapped notification's screen from a cold start", async () => {
  const device = createTestDevice();
  device.alertScheduler.tapNotification('/offering/o_101');

  await launchApp(device);

  expect(screen.getByRole('button', { name: 'Add my allocation' })).toBeVisible();
});

describe('a notification tap while a form is open', () => {
  async function tapOverForm({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
    const { alertScheduler } = await renderApp('/my-ipos', LISTING_TOMORROW);
    await pressButton(/샘플증권/);
    if (hasUnsavedChanges) await pressElement('checkbox', '30 min');
    act(() => alertScheduler.tapNotification('/inbox'));
    await advanceTime();
  }

  it('leaves no stale form beneath the opened screen', async () => {
    await tapOverForm({ hasUnsavedChanges: false });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'My IPOs' })).toBeVisible();
  });

  it('opens the screen once the user agrees to discard unsaved changes', async () => {
    await tapOverForm({ hasUnsavedChanges: true });

    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: 'Capture inbox' })).toBeVisible();
  });
});

it('lists the upcoming alerts in Diagnostics', async () => {
  await renderApp('/diagnostics', LISTING_TOMORROW);

  expect(screen.getByText('Sep 3, 08:30 KST · 샘플증권 · Listing at 09:00 KST')).toBeVisible();
});

it('presents a test alert from Diagnostics', async () => {
  const { alertScheduler } = await renderApp('/diagnostics');

  await pressButton('Send a test alert');

  expect(alertScheduler.presentedNotifications).toMatchObject([{ title: 'This is a test alert' }]);
});
