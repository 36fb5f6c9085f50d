import { PERSONAL_STORE } from '@/store/personalStore';
import { EXAMPLE_NOTIFICATION, NOW } from '../../../test/builders';
import { createTestDevice } from '../../../test/createTestDevice';
import { reconcileAlerts } from '../reconcileAlerts';

const FAILURE_NOTIFICATION = { title: 'A message could not be saved' };

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a failing write', () => {
  async function failCapture() {
    const device = createTestDevice();
    device.startProcess();
    device.storage.remainingWriteCount = 0;
    await device.captureSource.postNotification(EXAMPLE_NOTIFICATION);
    return device;
  }

  it('is reported instead of a confirmation', async () => {
    const device = await failCapture();

    expect(device.alertScheduler.presentedNotifications).toMatchObject([FAILURE_NOTIFICATION]);
  });

  it('does not make the redelivery a duplicate', async () => {
    const device = await failCapture();
    device.storage.remainingWriteCount = Infinity;

    await device.captureSource.postNotification(EXAMPLE_NOTIFICATION);

    expect(device.readStoredData().allocations).toHaveLength(1);
  });
});

describe('an unreadable store', () => {
  async function postToDamagedDevice(notification: typeof EXAMPLE_NOTIFICATION) {
    const device = createTestDevice();
    device.storage.values.set(PERSONAL_STORE.key, '{"version":1,"da');
    device.startProcess();
    await device.captureSource.postNotification(notification);
    return device;
  }

  it('is reported for an allocation message', async () => {
    const device = await postToDamagedDevice(EXAMPLE_NOTIFICATION);

    expect(device.alertScheduler.presentedNotifications).toMatchObject([FAILURE_NOTIFICATION]);
  });

  it('is not overwritten', async () => {
    const device = await postToDamagedDevice(EXAMPLE_NOTIFICATION);

    expect(device.storage.writtenKeys).toEqual([]);
  });

  it('is not reported for chat', async () => {
    const device = await postToDamagedDevice({
      ...EXAMPLE_NOTIFICATION,
      title: '동생',
      body: '집에 언제 와?',
    });

    expect(device.alertScheduler.presentedNotifications).toEqual([]);
  });
});

it('schedules the alerts in the next process when the process ends before reconciliation', async () => {
  const device = createTestDevice();
  await new Promise<void>((endProcess) => {
    // Reconciliation starts with this call. It never settles, as in a process that has ended.
    const getPermissionStatus = () => new Promise<never>(() => endProcess());
    device.startProcess({ alertScheduler: { ...device.alertScheduler, getPermissionStatus } });
    void device.captureSource.postNotification(EXAMPLE_NOTIFICATION);
  });
  expect(device.alertScheduler.listAlerts()).toEqual([]);

  await reconcileAlerts(device.startProcess());

  expect(device.alertScheduler.listAlerts()).toHaveLength(3);
});
