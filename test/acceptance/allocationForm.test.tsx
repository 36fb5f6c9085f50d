import { fireEvent, screen } from 'expo-router/testing-library';
import { buildAllocation, buildSale, buildUnmatchedCapture } from '../builders';
import type { TestDeviceOptions } from '../createTestDevice';
import { advanceTime, enterText, pressButton, renderApp, selectOption } from '../renderApp';

async function fillForm(quantityText: string, options?: TestDeviceOptions) {
  const device = await renderApp('/offering/o_101', options);
  await pressButton('Add my allocation');
  await selectOption('Brokerage', '샘플증권');
  await enterText('Quantity', quantityText);
  return device;
}

it('check 8: shows an inline error and disables Save for a quantity of 0', async () => {
  await fillForm('0');

  expect(screen.getByText('Enter a whole number from 1 to 1,000,000.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('returns to My IPOs with the saved allocation', async () => {
  await fillForm(' １,０００ ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /샘플증권/ })).toHaveTextContent(/manual.*1,000 shares/);
});

it('saves a free-text name with another brokerage', async () => {
  const device = await renderApp('/allocation');

  await pressButton('Offering');
  await enterText('Search or type a name', '새회사');
  await pressButton('Use “새회사” as the name');
  await pressButton('Brokerage');
  await enterText('Search or type a brokerage', '한빛증권');
  await pressButton('Other');
  await enterText('Quantity', '3');
  await pressButton('Save');

  expect(device.readStoredData().allocations).toMatchObject([
    { offeringId: null, nameText: '새회사', brokerage: '한빛증권', quantity: 3 },
  ]);
});

it("lists the offering's brokerages first", async () => {
  await renderApp('/allocation?offeringId=o_101');

  await pressButton('Brokerage');

  expect(screen.getAllByRole('button', { name: /증권$/ })[0]).toHaveTextContent(/샘플증권.*Underwriter/);
});

it('saves once on a double tap', async () => {
  const device = await fillForm('12');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(device.readStoredData().allocations).toMatchObject([{ quantity: 12 }]);
});

it('shows no account holder until one is added', async () => {
  await fillForm('12');

  expect(screen.queryByText('Account holder')).toBeNull();
});

it('refuses a quantity below the sold quantity', async () => {
  await renderApp('/allocation?allocationId=a_1', {
    allocations: [buildAllocation()],
    sales: [buildSale({ quantity: 5 })],
  });

  await enterText('Quantity', '4');

  expect(screen.getByText('Cannot be less than the 5 shares already sold.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('an inbox item with an account number', () => {
  function reviewCapture(reason: 'quantityMismatch' | 'unknownHolder', maskedAccount: string) {
    return renderApp('/allocation?captureId=c_1', {
      holders: [{ id: 'h_1', name: 'Spouse' }],
      allocations: [buildAllocation({ holderId: 'h_1', maskedAccount: '22**-01' })],
      captures: [buildUnmatchedCapture({ offeringId: 'o_101', reason, maskedAccount })],
    });
  }

  it("preselects a known account's holder", async () => {
    await reviewCapture('quantityMismatch', '22**-01');

    expect(screen.getByRole('radio', { name: 'Spouse' })).toBeChecked();
  });

  it('cannot be saved until the holder of an unknown account is chosen', async () => {
    await reviewCapture('unknownHolder', '33**-01');

    expect(screen.getByText('Choose whose account this is.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a duplicate', () => {
  it('is added to the existing row on request', async () => {
    const device = await fillForm('3', { allocations: [buildAllocation()] });

    await pressButton('Save');
    await pressButton('Add to it (total 15 shares)');

    expect(device.readStoredData().allocations).toMatchObject([{ id: 'a_1', quantity: 15 }]);
  });

  it('cannot be added when the sum is above 1,000,000', async () => {
    await fillForm('999,999', { allocations: [buildAllocation()] });

    await pressButton('Save');

    expect(screen.getByText('The total would exceed 1,000,000 shares.')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Add to it/ })).toBeDisabled();
  });

  it('is also detected when an edit collides with another row', async () => {
    const allocations = [buildAllocation(), buildAllocation({ id: 'a_2', brokerage: 'KB증권', quantity: 5 })];
    const device = await renderApp('/allocation?allocationId=a_2', { allocations });

    await selectOption('Brokerage: KB증권', '샘플증권');
    await pressButton('Save');
    await pressButton('Add to it (total 17 shares)');

    expect(device.readStoredData().allocations).toMatchObject([{ id: 'a_1', quantity: 17 }]);
  });
});

describe('leaving with unsaved changes', () => {
  it('keeps the input when the user stays', async () => {
    await fillForm('12');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
  });

  it('closes the form when the user confirms', async () => {
    await fillForm('12');

    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Add my allocation' })).toBeVisible();
  });
});
