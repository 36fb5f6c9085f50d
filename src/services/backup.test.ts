import { MAX_BACKUP_BYTES } from '@/domain/backup';
import { buildAllocation, buildSale, buildUnmatchedCapture, NOW } from '../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../test/createTestDevice';
import { exportBackup, pickBackup, restoreBackup } from './backup';

const RECORDS = {
  favorites: [{ offeringId: 'o_101', createdAt: NOW.toISOString() }],
  holders: [{ id: 'h_1', name: '배우자' }],
  allocations: [buildAllocation({ holderId: 'h_1', memo: '첫 배정 "메모"\n둘째 줄' })],
  sales: [buildSale()],
};

async function exportText(options: TestDeviceOptions = RECORDS) {
  const device = createTestDevice(options);
  await exportBackup(device.startProcess());
  return device.fileGateway.sharedFiles[0]?.text ?? '';
}

async function pickText(text: string) {
  const device = createTestDevice();
  device.fileGateway.pickedText = text;
  const context = device.startProcess();
  return { device, context, result: await pickBackup(context) };
}

it('restores every record on another phone', async () => {
  const { device, context, result } = await pickText(await exportText());
  if (result?.status !== 'valid') throw new Error(`status is ${result?.status}`);

  await restoreBackup(context, result.backup);

  expect(device.readStoredData()).toMatchObject(RECORDS);
});

it('exports no message text', async () => {
  const text = await exportText({ captures: [buildUnmatchedCapture({ rawText: 'private-message' })] });

  expect(text).not.toContain('private-message');
});

it.each([
  [
    'reformatted with a byte order mark',
    (text: string) => `\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`,
    'valid',
  ],
  ['truncated', (text: string) => text.slice(0, -1), 'damaged'],
  ['missing a field', (text: string) => text.replace('"quantity":12,', ''), 'damaged'],
  ['of a newer version', (text: string) => text.replace('"version":1', '"version":2'), 'newerVersion'],
  ['oversized', (text: string) => text.padEnd(MAX_BACKUP_BYTES + 1), 'tooLarge'],
  ['empty', () => '', 'notBackup'],
  ['other JSON', () => '[1, 2]', 'notBackup'],
])('classifies a file that is %s', async (_description, modifyText, expectedStatus) => {
  const { result } = await pickText(modifyText(await exportText()));

  expect(result?.status).toBe(expectedStatus);
});

it.each([
  ['a sale without its allocation', { allocations: [] }],
  ['more sold than allotted', { sales: [buildSale({ quantity: 13 })] }],
  ['an unknown holder', { holders: [] }],
  ['a duplicate row', { allocations: [buildAllocation(), buildAllocation({ id: 'a_2' })] }],
])('reports a backup with %s as damaged', async (_description, overrides) => {
  const { result } = await pickText(await exportText({ ...RECORDS, ...overrides }));

  expect(result?.status).toBe('damaged');
});
