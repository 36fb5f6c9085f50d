import { buildOffering } from '../../../test/buildOffering';
import { buildAllocation, EXAMPLE_NOTIFICATION, NOW } from '../../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../../test/createTestDevice';
import { syncCatalogue } from '../syncCatalogue';
import { rematchCaptures } from './rematchCaptures';

/** Captures a message while the catalogue is empty. The server has its offering a month later. */
async function captureBeforeOffering(overrides = {}, records: TestDeviceOptions = {}) {
  const device = createTestDevice({ offerings: [], ...records });
  const context = device.startProcess();
  await device.captureSource.postNotification({ ...EXAMPLE_NOTIFICATION, ...overrides });
  device.server.offerings = [buildOffering()];
  device.storage.writtenKeys = [];
  jest.setSystemTime(new Date('2026-10-02T09:00:00+09:00'));
  return { device, context };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('rematchCaptures', () => {
  it('matches by the time of receipt, also after the 14 days have passed', async () => {
    const { device, context } = await captureBeforeOffering();

    await syncCatalogue(context);

    expect(device.readStoredData().allocations).toMatchObject([
      { offeringId: 'o_101', quantity: 12, source: 'auto' },
    ]);
  });

  it('erases the text of a matched capture', async () => {
    const { device, context } = await captureBeforeOffering();

    await syncCatalogue(context);

    expect([...device.storage.values.values()].join()).not.toContain('배정수량');
  });

  it('applies the record rules', async () => {
    const allocations = [buildAllocation({ offeringId: null, quantity: 7 })];
    const { device, context } = await captureBeforeOffering({}, { allocations });

    await syncCatalogue(context);

    expect(device.readStoredData()).toMatchObject({
      allocations,
      captures: [{ reason: 'quantityMismatch' }],
    });
  });

  it('never registers a message from a group chat', async () => {
    const { device, context } = await captureBeforeOffering({ subText: '공모주 모임' });

    await syncCatalogue(context);

    expect(device.readStoredData()).toMatchObject({
      allocations: [],
      captures: [{ reason: 'unverifiedSender' }],
    });
  });

  it('gives a provisional message its offering and leaves it in the inbox', async () => {
    const { device, context } = await captureBeforeOffering({
      body: '종목명: 가나바이오 / 잠정 배정수량: 2주',
    });

    await syncCatalogue(context);

    expect(device.readStoredData().captures).toMatchObject([{ reason: 'provisional', offeringId: 'o_101' }]);
  });

  it('writes nothing when no capture matches', async () => {
    const { device, context } = await captureBeforeOffering();

    await rematchCaptures(context);

    expect(device.storage.writtenKeys).toEqual([]);
  });
});
