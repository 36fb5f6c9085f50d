import { buildAllocation, buildSale } from '../../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../../test/createTestDevice';

// The previous day in UTC.
const RECEIVED_AT = new Date('2026-09-10T08:59:00+09:00');
const ONE_MINUTE_LATER = new Date('2026-09-10T09:00:00+09:00');
const SALE_BODY = '매도체결 가나바이오 5주 30,000원';

function startDevice(options?: TestDeviceOptions) {
  const device = createTestDevice({ allocations: [buildAllocation()], ...options });
  device.startProcess();
  const postMessage = (body: string, postedAt = RECEIVED_AT) =>
    device.captureSource.postNotification({
      packageName: 'com.kakao.talk',
      title: '샘플증권',
      body,
      postedAt,
    });
  return { ...device, postMessage };
}

describe('a sale of a held allocation', () => {
  it('is recorded on the KST date of receipt, with its tax', async () => {
    const device = startDevice();

    await device.postMessage(SALE_BODY);

    expect(device.readStoredData().sales).toMatchObject([
      { allocationId: 'a_1', date: '2026-09-10', quantity: 5, unitPrice: 30_000, tax: 300, source: 'auto' },
    ]);
  });

  it('is confirmed without its quantity or price', async () => {
    const device = startDevice();

    await device.postMessage(SALE_BODY);

    expect(device.alertScheduler.presentedNotifications).toEqual([
      { title: '가나바이오 sale recorded', body: '샘플증권 · captured automatically', route: '/returns' },
    ]);
  });

  it('counts a partial execution and the summary of its order once', async () => {
    const device = startDevice();
    const orderFields = '종목명: 가나바이오\n주문번호: 77\n주문수량: 5주\n체결단가: 30,000원';

    await device.postMessage(`매도 일부체결\n${orderFields}\n체결수량: 2주`);
    await device.postMessage(`매도 전량체결\n${orderFields}\n체결수량: 5주`);

    expect(device.readStoredData().sales).toMatchObject([{ quantity: 2 }, { quantity: 3 }]);
  });

  it('sends a possible running total without an order number to the inbox', async () => {
    const device = startDevice();

    await device.postMessage('체결통보\n가나바이오\n매도 3주\n평균단가 30,000원');
    await device.postMessage('체결통보\n가나바이오\n매도 8주\n평균단가 30,100원');

    expect(device.readStoredData()).toMatchObject({
      sales: [{ quantity: 3 }],
      captures: [{ status: 'matched' }, { reason: 'ambiguous' }],
    });
  });

  it("goes to the inbox while a second account's allocation awaits its holder", async () => {
    const device = startDevice({ allocations: [buildAllocation({ maskedAccount: '11-***-01' })] });

    await device.postMessage('공모주 배정 안내\n계좌: 22-***-02\n종목명: 가나바이오\n배정수량: 12주');
    await device.postMessage(SALE_BODY);

    expect(device.readStoredData().captures[1]).toMatchObject({
      messageType: 'sale',
      reason: 'unknownHolder',
    });
  });

  it('ignores a redelivery', async () => {
    const device = startDevice();

    await device.postMessage(SALE_BODY);
    await device.postMessage(SALE_BODY);

    expect(device.readStoredData()).toMatchObject({
      sales: [{ quantity: 5 }],
      captures: [{ status: 'matched' }],
    });
  });

  it('sends identical text received later to the inbox while shares remain', async () => {
    const device = startDevice();

    await device.postMessage(SALE_BODY);
    await device.postMessage(SALE_BODY, ONE_MINUTE_LATER);

    expect(device.readStoredData().captures).toMatchObject([
      { status: 'matched' },
      { reason: 'repeatedText' },
    ]);
  });

  it('ignores identical text received later when no shares remain', async () => {
    const device = startDevice({ allocations: [buildAllocation({ quantity: 5 })] });

    await device.postMessage(SALE_BODY);
    await device.postMessage(SALE_BODY, ONE_MINUTE_LATER);

    expect(device.readStoredData().captures).toHaveLength(1);
  });

  it('goes to the holder whose account the message names', async () => {
    const childAllocation = buildAllocation({ id: 'a_child', holderId: 'h_1', maskedAccount: '22-***-02' });
    const device = startDevice({ allocations: [buildAllocation(), childAllocation] });

    await device.postMessage(`계좌: 22***02\n${SALE_BODY}`);

    expect(device.readStoredData().sales).toMatchObject([{ allocationId: 'a_child' }]);
  });

  it.each([
    [
      'unknownHolder',
      { allocations: [buildAllocation(), buildAllocation({ id: 'a_2', holderId: 'h_1' })], sales: [] },
    ],
    ['ambiguous', { sales: [buildSale({ quantity: 5, date: '2026-09-09', source: 'auto' })] }],
    ['exceedsHolding', { sales: [buildSale({ quantity: 8, source: 'auto' })] }],
    [
      'repeatsManualSale',
      { allocations: [buildAllocation({ quantity: 5 })], sales: [buildSale({ quantity: 5 })] },
    ],
  ])('goes to the inbox as %s', async (reason, records) => {
    const device = startDevice(records);

    await device.postMessage(SALE_BODY);

    expect(device.readStoredData()).toMatchObject({
      sales: records.sales,
      captures: [{ messageType: 'sale', reason }],
    });
  });

  it('goes to the inbox when only a free-text allocation has its name', async () => {
    const device = startDevice({ offerings: [], allocations: [buildAllocation({ offeringId: null })] });

    await device.postMessage(SALE_BODY);

    expect(device.readStoredData().captures).toMatchObject([
      { messageType: 'sale', reason: 'noMatch', parsedName: '가나바이오' },
    ]);
  });
});

describe('a sale without an allocation at its brokerage', () => {
  const provisionalAllocation = '공모주 배정 안내\n종목명: 가나바이오\n잠정 배정수량: 12주';

  it.each([
    ['a catalogue offering', {}],
    ['a stock outside the catalogue', { offerings: [] }],
  ])('joins the allocation of %s in the inbox', async (_description, options) => {
    const device = startDevice({ allocations: [], ...options });

    await device.postMessage(provisionalAllocation);
    await device.postMessage(SALE_BODY);

    expect(device.readStoredData().captures).toMatchObject([
      { messageType: 'allocation' },
      { messageType: 'sale', parsedName: '가나바이오', parsedQuantity: 5 },
    ]);
  });

  it('goes to the inbox when the stock is held at another brokerage', async () => {
    const device = startDevice({ allocations: [buildAllocation({ brokerage: '교보증권' })] });

    await device.postMessage(SALE_BODY);

    expect(device.readStoredData()).toMatchObject({ sales: [], captures: [{ reason: 'unknownHolder' }] });
  });

  it('is not stored when the shares at another brokerage are sold', async () => {
    const device = startDevice({
      allocations: [buildAllocation({ brokerage: '교보증권' })],
      sales: [buildSale({ quantity: 12 })],
    });

    await device.postMessage(SALE_BODY);

    expect(device.storage.writtenKeys).toEqual([]);
  });
});

it.each([
  ['another stock', [buildAllocation()], '매도체결 한빛소재 5주 30,000원'],
  ['an offering that was not allotted', [], SALE_BODY],
  ['an offering that was not allotted, even when it needs review', [], '매도체결 가나바이오 5주 30,0…'],
])('does not store a sale of %s', async (_description, allocations, body) => {
  const device = startDevice({ allocations });

  await device.postMessage(body);

  expect(device.storage.writtenKeys).toEqual([]);
});
