import { screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/lib/theme';
import { buildAllocation, buildSale, buildUnmatchedCapture } from '../builders';
import { enterText, pressButton, pressElement, renderApp, restartApp } from '../renderApp';

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

describe('on a device in dark mode', () => {
  beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));

  it('check 12: follows the device under System', async () => {
    await renderApp('/settings');
    await pressElement('radio', 'Light');

    await pressElement('radio', 'System');

    expect(getTitle()).toHaveStyle({ color: PALETTES.dark.foreground });
  });

  it('check 12: stays light under Light', async () => {
    await renderApp('/settings');

    await pressElement('radio', 'Light');

    expect(getTitle()).toHaveStyle({ color: PALETTES.light.foreground });
  });

  it('check 12: keeps the chosen theme across a restart', async () => {
    const device = await renderApp('/settings');
    await pressElement('radio', 'Light');

    await restartApp(device, '/settings');

    expect(getTitle()).toHaveStyle({ color: PALETTES.light.foreground });
  });
});

it('gives a new allocation the default lead times', async () => {
  await renderApp('/settings');
  await pressElement('checkbox', '30 min');

  await pressElement('tab', 'My IPOs');
  await pressButton('Add allocation');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('30 min');
});

it('keeps a change made while the previous one is still reconciling', async () => {
  const device = await renderApp('/settings');
  jest.spyOn(device.alertScheduler, 'configureChannels').mockReturnValue(new Promise(() => undefined));

  await pressElement('checkbox', '30 min');
  await pressElement('checkbox', '15 min');

  expect(device.readStoredData().settings.defaultLeadMinutes).toEqual([5]);
});

describe('"Delete all my data"', () => {
  async function deleteAllData() {
    const device = await renderApp('/offering/o_101', {
      holders: [{ id: 'h_1', name: 'private-holder' }],
      allocations: [buildAllocation({ memo: 'private-memo' })],
      sales: [buildSale({ orderNumber: 'private-order' })],
      captures: [buildUnmatchedCapture({ rawText: 'private-message' })],
    });
    await pressButton('Add 가나바이오 to favorites');
    await pressButton('Back');
    await pressElement('tab', 'Settings');
    await pressButton('Delete all my data');
    await pressButton('Delete all');
    return device;
  }

  it('returns to Onboarding', async () => {
    await deleteAllData();

    expect(screen.getByRole('checkbox', { name: 'I have read and accept this' })).not.toBeChecked();
  });

  it('leaves no personal value outside the public catalogue', async () => {
    const { storage } = await deleteAllData();

    storage.values.delete('gongmo-bell/catalogue');
    expect([...storage.values.values()].join()).not.toMatch(/private-|o_101/);
  });

  it('leaves no alert', async () => {
    const { alertScheduler } = await deleteAllData();

    expect(alertScheduler.listAlerts()).toEqual([]);
  });
});

describe('family accounts', () => {
  const holders = [{ id: 'h_1', name: 'Spouse' }];

  it('refuses a name that is in use', async () => {
    await renderApp('/holders', { holders });

    await pressButton('Add holder');
    await enterText('Name or nickname', ' Spouse ');

    expect(screen.getByText('That name is already in use.')).toBeVisible();
  });

  it('renames a holder', async () => {
    const device = await renderApp('/holders', { holders });

    await pressButton(/0 allocations/);
    await enterText('Name or nickname', 'Partner');
    await pressButton('Done');

    expect(device.readStoredData().holders).toEqual([{ id: 'h_1', name: 'Partner' }]);
  });

  it('deletes a holder without allocations', async () => {
    const device = await renderApp('/holders', { holders });

    await pressButton('Delete Spouse');
    await pressButton('Yes, delete');

    expect(device.readStoredData().holders).toEqual([]);
  });

  it('refuses to delete a holder with allocations', async () => {
    await renderApp('/holders', { holders, allocations: [buildAllocation({ holderId: 'h_1' })] });

    await pressButton('Delete Spouse');

    expect(screen.getByText(/^Reassign or delete/)).toBeVisible();
  });
});
