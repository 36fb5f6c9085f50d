import { createNativeDevice } from './createNativeDevice';

import { buildOffering } from '../buildOffering';
import { buildAllocation, EXAMPLE_NOTIFICATION } from '../builders';
import { buildTaskData, runListenerTask } from './mocks/listenerModule';
import { notificationState } from './mocks/notificationModules';

function deliverMessage(fields: Record<string, string> = {}) {
  return runListenerTask(
    buildTaskData({ title: EXAMPLE_NOTIFICATION.title, text: EXAMPLE_NOTIFICATION.body, ...fields }),
  );
}

describe('one message', () => {
  let device: ReturnType<typeof createNativeDevice>;

  beforeEach(() => {
    device = createNativeDevice();
    device.startProcess();
  });

  it('has stored the allocation when the headless task finishes', async () => {
    await deliverMessage();

    expect(device.readStoredData().allocations).toMatchObject([
      { offeringId: 'o_101', brokerage: '샘플증권', quantity: 12, source: 'auto' },
    ]);
  });

  it('has scheduled the alerts when the headless task finishes', async () => {
    await deliverMessage();

    expect(notificationState.alarmIds.size).toBe(3);
  });

  it('posts a confirmation on the activity channel', async () => {
    await deliverMessage();

    expect(notificationState.presentedRequests).toMatchObject([{ trigger: { channelId: 'activity' } }]);
  });

  it('reads the quantity from bigText when text is truncated', async () => {
    await deliverMessage({ text: '종목명: 가나바이오 / 배정수량: 1', bigText: EXAMPLE_NOTIFICATION.body });

    expect(device.readStoredData().allocations).toMatchObject([{ quantity: 12 }]);
  });

  it.each<[string, Record<string, string>]>([
    ["KakaoTalk's empty summary notification", { title: '', text: '' }],
    ["another app's notification", { app: 'com.example.messenger' }],
  ])('stores nothing for %s', async (_description, fields) => {
    const initialData = device.readStoredData();

    await deliverMessage(fields);

    expect(device.readStoredData()).toEqual(initialData);
  });

  describe('without a global crypto object, as on Hermes', () => {
    const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;

    beforeAll(() => {
      Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
    });

    afterAll(() => {
      Object.defineProperty(globalThis, 'crypto', cryptoDescriptor);
    });

    it('generates the allocation id and the message hash', async () => {
      await deliverMessage();

      expect(device.readStoredData().allocations).toMatchObject([
        { id: expect.stringMatching(/^[\w-]+$/), sourceMessageHash: expect.stringMatching(/^[0-9a-f]+$/) },
      ]);
    });
  });
});

describe('50 overlapping deliveries on a cold store', () => {
  const offerings = Array.from({ length: 50 }, (_, index) =>
    buildOffering({ id: `spac_${index + 1}`, name: `가나제${index + 1}호스팩` }),
  );
  const existingAllocation = buildAllocation({ memo: 'entered manually', alertLeadMinutes: [] });
  let device: ReturnType<typeof createNativeDevice>;

  function deliverDistinctMessages() {
    return Promise.all(
      offerings.map(({ name }, index) =>
        deliverMessage({ text: `종목명: ${name} / 배정수량: ${index + 1}주` }),
      ),
    );
  }

  function readCapturedAllocations() {
    return device.readStoredData().allocations.filter(({ source }) => source === 'auto');
  }

  beforeEach(() => {
    device = createNativeDevice({
      offerings: [buildOffering(), ...offerings],
      allocations: [existingAllocation],
    });
    device.startProcess();
  });

  it('stores each distinct message once', async () => {
    await deliverDistinctMessages();

    expect(readCapturedAllocations().sort((left, right) => left.quantity - right.quantity)).toMatchObject(
      offerings.map(({ id }, index) => ({ offeringId: id, quantity: index + 1 })),
    );
  });

  it('keeps the existing allocation', async () => {
    await deliverDistinctMessages();

    const { allocations } = device.readStoredData();
    expect(allocations).toHaveLength(51);
    expect(allocations).toContainEqual(existingAllocation);
  });

  it('stores a redelivered message once', async () => {
    const text = '종목명: 가나제1호스팩 / 배정수량: 7주';

    await Promise.all(Array.from({ length: 50 }, () => deliverMessage({ text })));

    expect(readCapturedAllocations()).toMatchObject([{ offeringId: 'spac_1', quantity: 7 }]);
  });
});
