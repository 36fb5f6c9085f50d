import { createBackup } from '@/domain/backup';
import { EMPTY_PERSONAL_DATA } from '@/domain/personalData';
import { buildPersonalData } from '../../test/builders';
import { SCENE_TIME, type Scene, type SceneDriver } from './openScene';
import { SAMPLE_RECORDS } from './sampleRecords';

const NO_PERMISSIONS = { alertPermission: 'denied', capturePermission: 'denied' } as const;
const FIRST_LAUNCH = { path: '/', records: EMPTY_PERSONAL_DATA, systemSettings: NO_PERMISSIONS };
const EARLIER_BACKUP = createBackup(
  buildPersonalData({ ...SAMPLE_RECORDS, allocations: SAMPLE_RECORDS.allocations.slice(2) }),
  SCENE_TIME,
);

async function acceptDisclaimer({ page, t, pressButton }: SceneDriver) {
  await page.getByRole('checkbox').click();
  await pressButton(t('actions.continue'));
}

function pickFile(text: string) {
  return async ({ page, t, pressButton }: SceneDriver) => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(t('backup.restore'));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await page.getByRole('dialog').waitFor();
  };
}

export const SYSTEM_SCENES: Scene[] = [
  { ...FIRST_LAUNCH, name: 'onboarding', isMain: true },
  { ...FIRST_LAUNCH, name: 'onboarding-capture', isMain: true, afterLoad: acceptDisclaimer },
  { ...FIRST_LAUNCH, name: 'onboarding-capture-granted', systemSettings: {}, afterLoad: acceptDisclaimer },
  {
    ...FIRST_LAUNCH,
    name: 'onboarding-alerts',
    async afterLoad(driver) {
      await acceptDisclaimer(driver);
      await driver.pressButton(driver.t('onboarding.skip'));
    },
  },

  { name: 'settings', path: '/settings', isMain: true },
  {
    name: 'settings-data',
    path: '/settings',
    afterLoad: ({ t, scrollToText }) => scrollToText(t('settings.general')),
  },
  {
    name: 'settings-language',
    path: '/settings',
    afterLoad: ({ t, pressButton }) => pressButton(t('settings.language')),
  },
  {
    name: 'settings-delete-all',
    path: '/settings',
    afterLoad: ({ t, pressButton }) => pressButton(t('deleteAll.action')),
  },
  { name: 'diagnostics', path: '/diagnostics', isMain: true },
  { name: 'diagnostics-denied', path: '/diagnostics', records: {}, systemSettings: NO_PERMISSIONS },
  {
    name: 'diagnostics-help',
    path: '/diagnostics',
    afterLoad: ({ t, scrollToText }) => scrollToText(t('diagnostics.helpTitle')),
  },
  { name: 'holders', path: '/holders' },
  { name: 'holders-empty', path: '/holders', records: {} },
  { name: 'holders-add', path: '/holders', afterLoad: ({ t, pressButton }) => pressButton(t('holders.add')) },
  { name: 'backup', path: '/backup', isMain: true },
  {
    name: 'backup-preview',
    path: '/backup',
    isMain: true,
    afterLoad: pickFile(JSON.stringify(EARLIER_BACKUP)),
  },
  {
    name: 'backup-damaged',
    path: '/backup',
    afterLoad: pickFile(JSON.stringify(EARLIER_BACKUP).slice(0, 200)),
  },
  { name: 'privacy', path: '/privacy' },

  { name: 'not-found', path: '/no-such-screen' },
  { name: 'recovery', path: '/', storedText: '{"version":1,"data":' },
  { name: 'recovery-newer-version', path: '/', storedText: '{"version":99,"data":{}}' },
  {
    name: 'crash',
    path: '/settings',
    async afterLoad({ page, t }) {
      // Every amount is formatted through this method, so the next screen throws while it renders.
      await page.evaluate(
        () => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined }),
      );
      await page.getByRole('tab', { name: t('returns.title') }).click();
      await page.getByText(t('crash.title')).waitFor();
    },
  },
];
