import { expect, test, type Page, type Request } from '@playwright/test';
import { SCRIPTED_NOTIFICATIONS } from '../dev/scriptedNotifications';
import {
  acceptDisclaimer,
  getScheduledAlerts,
  installApp,
  openTab,
  postNotification,
  pressButton,
} from './appDriver';
import { APP_PORT, OFFERINGS_URL } from './environment';

// 4 shares × (30,000 − 17,000) − 240 tax − 2,000 subscription fee.
const EXPECTED_PROFIT = '+₩49,760';

async function expectFigures(page: Page) {
  await openTab(page, 'My IPOs');
  await expect(page.getByRole('button', { name: '삼성증권 auto 3 shares held 7 shares' })).toBeVisible();
  await expect(page.getByRole('button', { name: '삼성증권 auto Spouse 7 shares' })).toBeVisible();
  await openTab(page, 'Returns');
  await expect(page.getByRole('button', { name: '누리온소재' })).toContainText(EXPECTED_PROFIT);
}

async function expectReminders(page: Page) {
  await expect
    .poll(async () => (await getScheduledAlerts(page)).filter(({ title }) => title.includes('마루에너지')))
    .toHaveLength(2);
}

async function openBackupScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Backup and export');
}

async function runInvestorCycle(page: Page) {
  await installApp(page);

  await test.step('search, open and star an offering', async () => {
    await openTab(page, 'Offerings');
    await page.getByRole('searchbox').fill('ㅁㄹㅇㄴㅈ');
    await pressButton(page, /^마루에너지/);
    await expect(page.getByText('Written by AI')).toBeVisible();
    await pressButton(page, 'Add 마루에너지 to favorites');
    await expectReminders(page);
    await pressButton(page, 'Back');
  });

  await test.step("capture an allocation and a second holder's", async () => {
    await postNotification(page, SCRIPTED_NOTIFICATIONS['Allocation, listing today']);
    await postNotification(page, SCRIPTED_NOTIFICATIONS['Second account']);
    await openTab(page, 'My IPOs');
    await pressButton(page, '1 message needs review');
    await pressButton(page, 'Choose holder');
    await pressButton(page, 'Add holder');
    await page.getByLabel('Name or nickname').fill('Spouse');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');
  });

  await test.step('capture a sale', async () => {
    await postNotification(page, SCRIPTED_NOTIFICATIONS.Sale);
    await expectFigures(page);
  });

  const backupPath = await test.step('export a backup', async () => {
    await openBackupScreen(page);
    const download = page.waitForEvent('download');
    await pressButton(page, /^Export a backup/);
    await pressButton(page, 'Back');
    return (await download).path();
  });

  await test.step('delete all data', async () => {
    await pressButton(page, 'Delete all my data');
    await pressButton(page, 'Delete all');
    await acceptDisclaimer(page);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Continue');
    await openTab(page, 'Returns');
    await expect(page.getByText('No sales yet')).toBeVisible();
  });

  await test.step('restore the backup', async () => {
    await openBackupScreen(page);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, /^Restore from a backup/);
    await (await fileChooser).setFiles(backupPath);
    await pressButton(page, 'Restore');
    await pressButton(page, 'Back');
  });
}

test('the whole cycle ends with the figures and reminders from before the deletion', async ({ page }) => {
  await runInvestorCycle(page);

  await expectFigures(page);
  await expectReminders(page);
});

test('the whole cycle sends only anonymous catalogue reads', async ({ page }) => {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await runInvestorCycle(page);

  // The preview loads its own page, bundle and fonts from APP_PORT. A phone has them installed.
  const appRequests = requests.filter((request) => !request.url().includes(`localhost:${APP_PORT}/`));
  const summaries = appRequests.map((request) => ({
    line: `${request.method()} ${request.url()}`,
    body: request.postData(),
    customHeaders: Object.keys(request.headers()).filter(
      (name) => !/^(accept|origin|referer|sec-|user-agent)/.test(name),
    ),
  }));
  const expectedPaths = ['', '/o_107/financials', '/o_107/analysis?language=en'];
  expect(summaries).toEqual(
    expectedPaths.map((path) => ({ line: `GET ${OFFERINGS_URL}${path}`, body: null, customHeaders: [] })),
  );
});
