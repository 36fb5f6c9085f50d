import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { OFFERINGS_URL } from '../environment';
import { SCENE_TIME, type Scene, type SceneDriver } from './openScene';

const ANALYSIS_URL = `${OFFERINGS_URL}/*/analysis*`;

function leaveRequestPending() {}

async function reopenOffline({ page }: SceneDriver) {
  await page.evaluate(() => devControls.setOnline(false));
  await page.clock.setFixedTime(addHours(SCENE_TIME, 2));
  await page.reload();
}

function backdateAnalysis(page: Page) {
  return page.route(ANALYSIS_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), generatedAt: '2026-01-05T01:00:00.000Z' },
    });
  });
}

function scrollToAnalysis({ t, scrollToText }: SceneDriver) {
  return scrollToText(t('analysis.title'));
}

function searchFor(query: string) {
  return ({ page }: SceneDriver) => page.getByRole('searchbox').fill(query);
}

export const CATALOGUE_SCENES: Scene[] = [
  { name: 'calendar', path: '/', isMain: true },
  {
    name: 'calendar-loading',
    path: '/',
    hasNoCache: true,
    isLoading: true,
    beforeLoad: (page) => page.route(OFFERINGS_URL, leaveRequestPending),
  },
  {
    name: 'calendar-next-events',
    path: '/',
    records: {
      favorites: ['o_118', 'o_107'].map((offeringId) => ({
        offeringId,
        createdAt: SCENE_TIME.toISOString(),
      })),
    },
    afterLoad: ({ page }) => page.getByRole('checkbox').click(),
  },
  {
    name: 'calendar-no-favorites',
    path: '/',
    records: {},
    afterLoad: ({ page }) => page.getByRole('checkbox').click(),
  },
  {
    name: 'calendar-empty-month',
    path: '/',
    async afterLoad({ t, pressButton }) {
      for (let monthCount = 0; monthCount < 3; monthCount += 1) await pressButton(t('actions.nextMonth'));
    },
  },
  {
    name: 'calendar-offline',
    path: '/',
    async afterLoad(driver) {
      await reopenOffline(driver);
      await driver.page.getByText(driver.t('sync.failed')).waitFor();
    },
  },
  {
    name: 'calendar-first-launch-offline',
    path: '/',
    hasNoCache: true,
    systemSettings: { isOnline: false },
    afterLoad: ({ page, t }) => page.getByText(t('sync.offlineTitle')).waitFor(),
  },

  { name: 'offerings', path: '/offerings', isMain: true },
  {
    name: 'offerings-loading',
    path: '/offerings',
    hasNoCache: true,
    isLoading: true,
    beforeLoad: (page) => page.route(OFFERINGS_URL, leaveRequestPending),
  },
  {
    name: 'offerings-awaiting',
    path: '/offerings',
    afterLoad: ({ page }) => page.getByRole('radio').nth(1).click(),
  },
  {
    name: 'offerings-listed',
    path: '/offerings',
    afterLoad: ({ page }) => page.getByRole('radio').nth(2).click(),
  },
  { name: 'offerings-search', path: '/offerings', afterLoad: searchFor('키움') },
  { name: 'offerings-no-match', path: '/offerings', afterLoad: searchFor('없는 종목') },

  { name: 'detail', path: '/offering/o_101', isMain: true },
  { name: 'detail-above-band', path: '/offering/o_103' },
  { name: 'detail-below-band', path: '/offering/o_106' },
  { name: 'detail-band-only', path: '/offering/o_107', isMain: true },
  { name: 'detail-spac', path: '/offering/o_108' },
  { name: 'detail-long-name', path: '/offering/o_110', isMain: true },
  { name: 'detail-no-price', path: '/offering/o_115' },
  { name: 'detail-withdrawn', path: '/offering/o_116' },
  {
    name: 'detail-calculator',
    path: '/offering/o_101',
    isMain: true,
    async afterLoad({ t, fillField, scrollToText }) {
      await fillField(t('calculator.quantity'), '5,000');
      await fillField(t('calculator.rate'), '1,840.5');
      await scrollToText(t('calculator.title'));
    },
  },
  {
    name: 'detail-financials',
    path: '/offering/o_102',
    isMain: true,
    afterLoad: ({ t, scrollToText }) => scrollToText(t('financials.title')),
  },
  {
    name: 'detail-financials-losses',
    path: '/offering/o_109',
    afterLoad: ({ t, scrollToText }) => scrollToText(t('financials.title')),
  },
  { name: 'analysis', path: '/offering/o_101', afterLoad: scrollToAnalysis },
  { name: 'analysis-missing', path: '/offering/o_121', afterLoad: scrollToAnalysis },
  {
    name: 'analysis-outdated',
    path: '/offering/o_101',
    beforeLoad: backdateAnalysis,
    afterLoad: scrollToAnalysis,
  },
  {
    name: 'analysis-loading',
    path: '/offering/o_108',
    isLoading: true,
    beforeLoad: (page) => page.route(ANALYSIS_URL, leaveRequestPending),
    afterLoad: scrollToAnalysis,
  },
  {
    name: 'analysis-failed',
    path: '/offering/o_101',
    beforeLoad: (page) => page.route(`${OFFERINGS_URL}/**`, (route) => route.abort()),
    afterLoad: ({ t, scrollToText }) => scrollToText(t('analysis.failedTitle')),
  },
  {
    name: 'analysis-offline',
    path: '/offering/o_101',
    async afterLoad(driver) {
      await driver.page.getByText(driver.t('analysis.aiLabel')).waitFor();
      await reopenOffline(driver);
      await driver.scrollToText(driver.t('analysis.offlineCopy'));
    },
  },
];
