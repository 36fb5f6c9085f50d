import { buildSettings, EXAMPLE_NOTIFICATION, NOW } from '../../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../../test/createTestDevice';

function startDevice(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const context = device.startProcess();
  const postMessage = (overrides = {}) =>
    device.captureSource.postNotification({ ...EXAMPLE_NOTIFICATION, ...overrides });
  return { ...device, context, postMessage };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('an allocation message', () => {
  it('creates an allocation with the default lead times', async () => {
    const device = startDevice({ settings: buildSettings({ defaultLeadMinutes: [15] }) });

    await device.postMessage();

    expect(device.readStoredData().allocations).toMatchObject([
      { offeringId: 'o_101', brokerage: '샘플증권', quantity: 12, source: 'auto', alertLeadMinutes: [15] },
    ]);
  });

  it('is stored as a hash and a time, without its text', async () => {
    const device = startDevice();

    await device.postMessage();

    expect(device.readStoredData().captures).toEqual([
      {
        id: expect.any(String),
        hash: expect.stringMatching(/^[\da-f]{24}$/),
        receivedAt: NOW.toISOString(),
        status: 'matched',
      },
    ]);
  });

  it('takes one write when no alert is scheduled', async () => {
    const device = startDevice();
    device.alertScheduler.permissionStatus = 'denied';

    await device.postMessage();

    expect(device.storage.writtenKeys.filter((key) => key.endsWith('personal'))).toHaveLength(1);
  });

  it('schedules the alerts although the server fails', async () => {
    const device = startDevice();
    device.server.fault = { status: 403, body: '' };

    await device.postMessage();

    expect(device.alertScheduler.listAlerts()).toHaveLength(3);
  });

  it('is confirmed without its quantity', async () => {
    const device = startDevice();

    await device.postMessage();

    expect(device.alertScheduler.presentedNotifications).toEqual([
      {
        title: '가나바이오 allocation registered',
        body: '샘플증권 · captured automatically',
        route: '/my-ipos',
      },
    ]);
  });

  it('starts a catalogue sync', async () => {
    const device = startDevice();

    await device.postMessage();

    expect(device.server.requests).toMatchObject([{ url: '/offerings' }]);
  });

  it('is stored once when its deliveries overlap', async () => {
    const device = startDevice();

    await Promise.all([device.postMessage(), device.postMessage(), device.postMessage()]);

    expect(device.readStoredData().captures).toHaveLength(1);
  });

  it('is not registered again after its allocation is deleted', async () => {
    const device = startDevice();
    await device.postMessage();
    await device.context.personalStore.update((data) => ({ ...data, allocations: [] }));

    await device.postMessage({ postedAt: new Date('2026-09-03T09:00:00+09:00') });

    expect(device.readStoredData().allocations).toEqual([]);
  });
});

describe('an unmatched message', () => {
  it('is stored with its text and the fields that were read', async () => {
    const device = startDevice({ offerings: [] });

    await device.postMessage();

    expect(device.readStoredData().captures).toMatchObject([
      {
        reason: 'noMatch',
        rawText: expect.stringContaining(EXAMPLE_NOTIFICATION.body),
        parsedName: '가나바이오',
        parsedBrokerage: '샘플증권',
        parsedQuantity: 12,
      },
    ]);
  });

  it('is announced with a link to the inbox', async () => {
    const device = startDevice({ offerings: [] });

    await device.postMessage();

    expect(device.alertScheduler.presentedNotifications).toMatchObject([{ route: '/inbox' }]);
  });
});

describe('a zero allocation', () => {
  const body = '종목명: 가나바이오\n배정수량: 0주';

  it('becomes a notice instead of an allocation', async () => {
    const device = startDevice();

    await device.postMessage({ body });

    expect(device.readStoredData()).toMatchObject({
      allocations: [],
      notices: [{ kind: 'zeroAllocation', stockName: '가나바이오', brokerage: '샘플증권' }],
    });
  });

  it('is not shown twice when the refund message repeats it', async () => {
    const device = startDevice();
    await device.postMessage({ body });

    await device.postMessage({ body: `${body}\n환불금액: 60,000원` });

    expect(device.readStoredData().notices).toHaveLength(1);
  });
});

it('stores one notice, with only the time, for several hidden messages', async () => {
  const device = startDevice();

  await device.postMessage({ title: '동생', body: 'Sensitive notification content hidden' });
  await device.postMessage({ title: '카카오톡', body: '새로운 메시지가 있습니다.' });

  expect(device.storage.writtenKeys).toHaveLength(1);
  expect(device.readStoredData().notices).toEqual([
    { id: expect.any(String), kind: 'hiddenContent', receivedAt: NOW.toISOString() },
  ]);
});

it.each([
  ['auto-capture is off', { autoCapture: false }, {}],
  ['the disclaimer is not accepted', { disclaimerAcceptedAt: null }, {}],
  ['another app posts the message', {}, { packageName: 'org.example.messenger' }],
  ['the message is chat', {}, { title: '동생', body: '공모주 몇 주 배정받았어?' }],
])('has no effect when %s', async (_description, settings, overrides) => {
  const device = startDevice({ settings: buildSettings(settings) });

  await device.postMessage(overrides);

  expect(device.storage.writtenKeys).toEqual([]);
  expect(device.server.requests).toEqual([]);
  expect(device.alertScheduler.presentedNotifications).toEqual([]);
});
