import { expect, test, type Page } from '@playwright/test';
import { toInstant } from '@/domain/kst';
import { SCRIPTED_NOTIFICATIONS } from '../dev/scriptedNotifications';
import { getScheduledAlerts, installApp, openTab, postNotification, pressButton } from './appDriver';
import { OFFERINGS_URL } from './environment';

function getAllocationRow(page: Page) {
  return page.getByRole('button', { name: '샘플증권 auto 12 shares' });
}

test.beforeEach(async ({ page }) => {
  await installApp(page);
  await openTab(page, 'My IPOs');
});

test("shows the allocation from the control panel's example message", async ({ page }) => {
  await pressButton(page, 'DEV');
  await pressButton(page, 'Allocation');

  await expect(page.getByRole('button', { name: '가나바이오 Total 12 shares' })).toBeVisible();
  await expect(getAllocationRow(page)).toBeVisible();
});

test("schedules alerts at 08:30, 08:45 and 08:55 KST on the server's listing date", async ({
  page,
  request,
}) => {
  const offerings = await (await request.get(OFFERINGS_URL)).json();
  const { listingDate } = offerings.find(({ name }: { name: string }) => name === '가나바이오');

  await postNotification(page, SCRIPTED_NOTIFICATIONS.Allocation);

  const fireTimes = (await getScheduledAlerts(page)).map(({ fireAt }) => fireAt);
  expect(fireTimes).toEqual(['08:30', '08:45', '08:55'].map((time) => toInstant(listingDate, time)));
});

test('keeps the allocation and its alerts across a restart', async ({ page }) => {
  await postNotification(page, SCRIPTED_NOTIFICATIONS.Allocation);

  await page.reload();

  await expect(getAllocationRow(page)).toBeVisible();
  await expect.poll(() => getScheduledAlerts(page)).toHaveLength(3);
});
