import { screen } from 'expo-router/testing-library';
import { createBackup } from '@/domain/backup';
import { FORMATTERS } from '@/lib/formatter';
import { PERSONAL_STORE } from '@/store/personalStore';
import { buildAllocation, buildPersonalData, NOW } from '../builders';
import { createTestDevice } from '../createTestDevice';
import { enterText, launchApp, pressButton, renderApp } from '../renderApp';

const BACKUP_TEXT = JSON.stringify(
  createBackup(buildPersonalData({ allocations: [buildAllocation({ id: 'a_backup' })] }), NOW),
);
const DAMAGED_TEXT = '{"version":1,"data":{"allocations":[{"id":';

async function launchWithStoredText(storedText: string) {
  const device = createTestDevice();
  device.storage.values.set(PERSONAL_STORE.key, storedText);
  await launchApp(device);
  return device;
}

describe('when a write fails', () => {
  async function saveOnFullDisk() {
    const device = await renderApp('/allocation?allocationId=a_1', { allocations: [buildAllocation()] });
    device.storage.remainingWriteCount = 0;
    await enterText('Quantity', '20');
    await pressButton('Save');
    return device;
  }

  it('tells the user and claims no success', async () => {
    await saveOnFullDisk();

    expect(screen.getByText(/^Could not save/)).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('keeps the input for another attempt', async () => {
    const device = await saveOnFullDisk();

    device.storage.remainingWriteCount = Infinity;
    await pressButton('Save');

    expect(device.readStoredData().allocations).toMatchObject([{ quantity: 20 }]);
  });
});

describe('unreadable stored data', () => {
  it.each([
    ['Your records could not be read', DAMAGED_TEXT],
    ['Please update the app', '{"version":2,"data":{}}'],
  ])('is left untouched under "%s"', async (expectedTitle, storedText) => {
    const { storage } = await launchWithStoredText(storedText);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(storage.values.get(PERSONAL_STORE.key)).toBe(storedText);
  });

  it('opens through Retry after a temporary read error', async () => {
    const device = createTestDevice();
    const getItem = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('database is locked'));
    await launchApp(device);

    getItem.mockRestore();
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  });

  it('can be replaced by a backup', async () => {
    const device = await launchWithStoredText(DAMAGED_TEXT);
    device.fileGateway.pickedText = BACKUP_TEXT;

    await pressButton(/^Restore from a backup/);
    await pressButton('Restore');

    expect(device.readStoredData().allocations).toMatchObject([{ id: 'a_backup' }]);
  });
});

describe('restoring a backup', () => {
  async function pickBackup(text: string) {
    const device = await renderApp('/backup', { allocations: [buildAllocation()] });
    device.fileGateway.pickedText = text;
    await pressButton(/^Restore from a backup/);
    return device;
  }

  it('previews what will be lost', async () => {
    await pickBackup(BACKUP_TEXT);

    expect(screen.getByText('1 will be lost')).toBeVisible();
  });

  it.each([
    ['Cancel', 'a_1'],
    ['Restore', 'a_backup'],
  ])('after %s holds the allocation %s', async (buttonName, expectedId) => {
    const device = await pickBackup(BACKUP_TEXT);

    await pressButton(buttonName);

    expect(device.readStoredData().allocations).toMatchObject([{ id: expectedId }]);
  });

  it('explains why a damaged file is refused', async () => {
    await pickBackup(BACKUP_TEXT.slice(0, -10));

    expect(screen.getByText('The file is damaged. Your records are unchanged.')).toBeVisible();
  });
});

it('recovers from a rendering error through the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const formatDate = jest.spyOn(FORMATTERS.en, 'formatDate').mockImplementation(() => {
    throw new Error('formatDate failed');
  });
  await renderApp('/');
  formatDate.mockRestore();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});
