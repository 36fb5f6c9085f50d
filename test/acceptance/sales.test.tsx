import { screen } from 'expo-router/testing-library';
import { buildOffering } from '../buildOffering';
import { buildAllocation, buildSale, buildUnmatchedCapture } from '../builders';
import { enterText, pressButton, pressElement, renderApp, selectOption } from '../renderApp';

const HOLDING = { allocations: [buildAllocation()] };
const SOLD_HOLDING = { ...HOLDING, sales: [buildSale()] };

beforeEach(() => jest.setSystemTime(new Date('2026-09-10T10:00+09:00')));

it('shows a profit of 213,280 for 12 shares at 12,000 sold at 30,000', async () => {
  await renderApp('/my-ipos', HOLDING);

  await pressButton('Record a sale');
  await enterText('Unit price', '30,000');
  await pressButton('Save');
  await pressElement('tab', 'Returns');

  expect(screen.getByRole('button', { name: /가나바이오/ })).toHaveTextContent(/\+₩213,280/);
});

it('stores the tax and the subscription fee that the user enters', async () => {
  const device = await renderApp('/sale?saleId=s_1', SOLD_HOLDING);

  await enterText('Tax', '700');
  await enterText('Subscription fee', '0');
  await pressButton('Save');

  expect(device.readStoredData()).toMatchObject({
    sales: [{ tax: 700 }],
    allocations: [{ subscriptionFee: 0 }],
  });
});

it('recalculates a default tax when the sale is edited', async () => {
  const device = await renderApp('/sale?saleId=s_1', SOLD_HOLDING);

  await enterText('Sold quantity', '6');
  await pressButton('Save');

  expect(device.readStoredData().sales).toMatchObject([{ quantity: 6, tax: 360 }]);
});

it('stores the picked sale date', async () => {
  jest.setSystemTime(new Date('2026-09-15T10:00+09:00'));
  const device = await renderApp('/sale?saleId=s_1', SOLD_HOLDING);

  await pressButton(/^Sale date/);
  await pressElement('radio', 'Friday, September 11');
  await pressButton('Save');

  expect(device.readStoredData().sales).toMatchObject([{ date: '2026-09-11' }]);
});

it('refuses more shares than remain', async () => {
  await renderApp('/sale?allocationId=a_1', { ...HOLDING, sales: [buildSale({ quantity: 5 })] });

  await enterText('Unit price', '30,000');
  await enterText('Sold quantity', '8');

  expect(screen.getByText('Only 7 shares can be recorded.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('deletes a sale after confirmation', async () => {
  await renderApp('/returns', SOLD_HOLDING);
  await pressButton(/가나바이오/);

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(screen.getByText('No sales yet')).toBeVisible();
});

it("records an inbox sale under the chosen holder's allocation", async () => {
  const device = await renderApp('/inbox', {
    holders: [{ id: 'h_1', name: 'Spouse' }],
    allocations: [buildAllocation(), buildAllocation({ id: 'a_2', holderId: 'h_1' })],
    captures: [
      buildUnmatchedCapture({
        messageType: 'sale',
        reason: 'unknownHolder',
        receivedAt: '2026-09-10T00:05:00Z',
        offeringId: 'o_101',
        parsedUnitPrice: 30_000,
      }),
    ],
  });

  await pressButton('Review sale');
  await selectOption('Allocation', /Spouse/);
  await pressButton('Save');

  expect(device.readStoredData()).toMatchObject({
    sales: [{ allocationId: 'a_2', quantity: 3, unitPrice: 30_000 }],
    captures: [{ status: 'matched' }],
  });
});

it("does not preselect an allocation that an inbox sale's account rules out", async () => {
  await renderApp('/sale?captureId=c_1', {
    allocations: [buildAllocation({ maskedAccount: '11**-01' })],
    captures: [buildUnmatchedCapture({ messageType: 'sale', offeringId: 'o_101', maskedAccount: '22**-01' })],
  });

  expect(screen.getByText('Choose an allocation')).toBeVisible();
});

it('refuses a date before the listing', async () => {
  await renderApp('/sale?saleId=s_1', SOLD_HOLDING);

  await pressButton(/^Sale date/);
  await pressElement('radio', 'Wednesday, September 9');

  expect(screen.getByText('A sale cannot be dated before the listing.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('with an unknown offer price', () => {
  const records = { ...SOLD_HOLDING, offerings: [buildOffering({ finalPrice: null })] };

  it('cannot save a sale until it is entered', async () => {
    await renderApp('/sale?saleId=s_1', records);

    expect(screen.getByText('Enter the offer price')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('counts the sale once the user answers the request on Returns', async () => {
    await renderApp('/returns', records);

    await pressButton('1 sale needs its offer price to be counted');
    await enterText('Offer price', '12,000');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /가나바이오/ })).toHaveTextContent(/\+₩213,280/);
  });
});

describe('Returns', () => {
  it('shows no amount while amounts are hidden', async () => {
    await renderApp('/returns', SOLD_HOLDING);

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(/₩/)).toEqual([]);
  });

  it('shows the chosen year', async () => {
    const sales = [
      buildSale({ quantity: 2, date: '2025-12-30', tax: 90 }),
      buildSale({ id: 's_2', quantity: 10 }),
    ];
    await renderApp('/returns', { ...HOLDING, sales });

    await pressButton('2026');
    await pressElement('radio', '2025');

    expect(screen.getByText('December +₩33,910')).toBeVisible();
  });

  it('breaks the profit down by holder', async () => {
    await renderApp('/returns', {
      holders: [{ id: 'h_1', name: 'Spouse' }],
      allocations: [buildAllocation({ holderId: 'h_1' })],
      sales: [buildSale()],
    });

    await pressElement('radio', 'Holder');

    expect(screen.getByText('Spouse')).toBeVisible();
  });
});
