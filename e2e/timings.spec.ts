import { test, type Locator } from '@playwright/test';
import { DATA_SIZES, generateData } from '../bench/generateData';
import { openScene } from './scenes/openScene';

/** Returns the milliseconds from a click until the frame after the page's first resulting change. */
function measureClick(target: Locator) {
  return target.evaluate(async (element: HTMLElement) => {
    const startTime = performance.now();
    await new Promise((resolve) => {
      new MutationObserver(resolve).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      element.click();
    });
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return Math.round(performance.now() - startTime);
  });
}

// A benchmark, not a test: `npm run bench` runs it to include rendering in the figures.
for (const [sizeName, recordCount] of Object.entries(DATA_SIZES)) {
  test(`interaction times at the ${sizeName} size`, async ({ page }) => {
    const { offerings, personalData } = generateData(recordCount);
    await openScene(page, { name: sizeName, path: '/', offerings, records: personalData }, 'en');

    const targets = {
      'Next month': page.getByRole('button', { name: 'Next month' }),
      'Open Offerings': page.getByRole('tab', { name: 'Offerings' }),
      'Listed segment': page.getByRole('radio', { name: 'Listed' }),
      Star: page.getByRole('button', { name: 'to favorites' }).first(),
      'Open Returns': page.getByRole('tab', { name: 'Returns' }),
      'Open My IPOs': page.getByRole('tab', { name: 'My IPOs' }),
      'Open an allocation': page.getByRole('button', { name: ' auto ' }).first(),
      Save: page.getByRole('button', { name: 'Save' }),
      'Open an empty form': page.getByRole('button', { name: 'Add allocation' }),
      'Open the offering picker': page.getByRole('button', { name: 'Offering', exact: true }),
    };
    const durationsMs: Record<string, number> = {};
    for (const [name, target] of Object.entries(targets)) {
      // Lets the previous screen finish rendering the rows outside the viewport.
      await page.waitForTimeout(1_000);
      durationsMs[name] = await measureClick(target);
    }
    console.table(durationsMs);
  });
}
