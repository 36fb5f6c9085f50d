import { expect, type Page } from '@playwright/test';
import type { PostedNotification } from '../dev/fakeCaptureSource';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function postNotification(page: Page, notification: PostedNotification) {
  return page.evaluate(
    (postedNotification) => devControls.postNotification(postedNotification),
    notification,
  );
}

export function getScheduledAlerts(page: Page) {
  return page.evaluate(() => devControls.getScheduledAlerts());
}

export async function acceptDisclaimer(page: Page) {
  await page.getByRole('checkbox', { name: 'I have read and accept this' }).click();
  await pressButton(page, 'Continue');
}

export async function installApp(page: Page) {
  await page.goto('/');
  await acceptDisclaimer(page);
  for (const name of ['Allow notification access', 'Continue', 'Allow alerts', 'Continue']) {
    await pressButton(page, name);
  }
  // This sample offering lists today, so its row shows that the catalogue has loaded.
  await expect(page.getByText('누리온소재')).toBeVisible();
}
