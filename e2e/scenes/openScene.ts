import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { toInstant } from '@/domain/kst';
import type { Offering } from '@/domain/offering';
import type { PersonalData } from '@/domain/personalData';
import type { Language } from '@/domain/settings';
import { I18N_INSTANCES } from '@/i18n';
import { CATALOGUE_STORE } from '@/store/catalogueStore';
import { PERSONAL_STORE } from '@/store/personalStore';
import type { SystemSettings } from '../../dev/simulatedDevice';
import { buildPersonalData } from '../../test/builders';
import { OFFERINGS_URL } from '../environment';
import { SAMPLE_RECORDS, TODAY } from './sampleRecords';

export interface SceneDriver {
  page: Page;
  t: TFunction;
  pressButton: (name: string) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  scrollToText: (text: string) => Promise<void>;
}

/** One state of one screen, for both the screenshots and the accessibility test. */
export interface Scene {
  name: string;
  path: string;
  /** Also rendered on a narrow screen and with large text. */
  isMain?: boolean;
  /** Defaults to SAMPLE_RECORDS. */
  records?: Partial<PersonalData>;
  /** The cached catalogue. Defaults to the server's. */
  offerings?: Offering[];
  /** Replaces the stored personal value. */
  storedText?: string;
  systemSettings?: Partial<SystemSettings>;
  /** The catalogue has never been synced. */
  hasNoCache?: boolean;
  /** The scene shows a skeleton. */
  isLoading?: boolean;
  beforeLoad?: (page: Page) => Promise<unknown>;
  afterLoad?: (driver: SceneDriver) => Promise<unknown>;
}

export const SCENE_TIME = toInstant(TODAY, '08:12');

async function seedStorage(
  page: Page,
  { records = SAMPLE_RECORDS, offerings, storedText, systemSettings, hasNoCache }: Scene,
) {
  const response = await page.request.get(OFFERINGS_URL);
  const catalogue = {
    offerings: offerings ?? (await response.json()),
    catalogueId: response.headers()['catalogue-id'],
    catalogueSyncedAt: SCENE_TIME,
  };
  const state = {
    alertPermission: 'granted',
    capturePermission: 'granted',
    isOnline: true,
    ...systemSettings,
  };
  const values = {
    [PERSONAL_STORE.key]:
      storedText ?? JSON.stringify({ version: PERSONAL_STORE.version, data: buildPersonalData(records) }),
    [CATALOGUE_STORE.key]: JSON.stringify({
      version: CATALOGUE_STORE.version,
      data: hasNoCache ? CATALOGUE_STORE.initialData : catalogue,
    }),
    'development/system-settings': JSON.stringify({ version: 0, state }),
  };
  await page.addInitScript((initialValues) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialValues);
  }, values);
}

export async function openScene(page: Page, scene: Scene, language: Language, css = '') {
  await page.clock.setFixedTime(SCENE_TIME);
  await seedStorage(page, scene);
  await page.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets = [styleSheet];
  }, `#dev-handle { display: none } :focus { outline: none } ${css}`);
  await scene.beforeLoad?.(page);
  await page.goto(scene.path, { waitUntil: scene.isLoading ? 'load' : 'networkidle' });
  await scene.afterLoad?.({
    page,
    t: I18N_INSTANCES[language].t,
    pressButton: (name) => page.getByRole('button', { name }).last().click(),
    fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    scrollToText: (text) =>
      page
        .getByText(text)
        .first()
        .evaluate((element) => element.scrollIntoView()),
  });
  await expect(page.getByRole(scene.isLoading ? 'progressbar' : 'heading').first()).toBeVisible();
}
