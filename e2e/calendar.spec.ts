import { expect, test } from '@playwright/test';
import { getMonth, shiftMonth, toKstDate } from '@/domain/kst';
import { FORMATTERS } from '@/lib/formatter';
import { installApp } from './appDriver';

test('a swipe to the left shows the next month', async ({ page }) => {
  await installApp(page);

  await page.mouse.move(330, 250);
  await page.mouse.down();
  await page.mouse.move(60, 250, { steps: 12 });
  await page.mouse.up();

  const nextMonth = shiftMonth(getMonth(toKstDate(new Date())), 1);
  await expect(
    page.getByRole('heading', { name: FORMATTERS.en.formatDate(nextMonth, 'month') }),
  ).toBeVisible();
});
