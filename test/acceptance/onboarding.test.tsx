import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { createTestDevice } from '../createTestDevice';
import {
  IS_ANDROID,
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  returnToForeground,
} from '../renderApp';

async function installApp() {
  const device = createTestDevice({ isFreshInstall: true });
  device.alertScheduler.permissionStatus = 'undetermined';
  device.captureSource.permissionStatus = 'denied';
  await launchApp(device);
  return device;
}

async function acceptDisclaimer() {
  await pressElement('checkbox', 'I have read and accept this');
  await pressButton('Continue');
}

async function advanceToAlertStep() {
  await acceptDisclaimer();
  if (IS_ANDROID) await pressButton('Skip');
}

async function completeOnboarding() {
  await advanceToAlertStep();
  await pressButton('Skip');
}

it('check 1: stays blocked while the disclaimer is not accepted', async () => {
  await installApp();

  await pressButton('Continue');

  expect(screen.getByText('Investment disclaimer')).toBeVisible();
});

it.each(['/my-ipos', '/offering/o_101', '/allocation', '/no-such-screen'])(
  'check 1: a deep link to %s does not bypass the disclaimer',
  async (path) => {
    await renderApp(path, { isFreshInstall: true });

    expect(screen.getByRole('checkbox', { name: 'I have read and accept this' })).toBeVisible();
  },
);

it('check 1: opens Calendar after acceptance, with the permissions skipped', async () => {
  await installApp();

  await completeOnboarding();

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

it('check 1: shows the empty state on My IPOs after onboarding', async () => {
  await installApp();
  await completeOnboarding();

  await pressElement('tab', 'My IPOs');

  expect(screen.getByText(/^No allocations yet — /)).toBeVisible();
});

if (IS_ANDROID) {
  it('check 1: Android back leads to the disclaimer and not past it', async () => {
    await installApp();
    await acceptDisclaimer();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('checkbox', { name: 'I have read and accept this' })).toBeVisible();
  });
}

it('does not repeat onboarding after a restart', async () => {
  const device = await installApp();
  await completeOnboarding();

  await restartApp(device);

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

it.each([/written by generative AI/, /data stays on this phone/])(
  'states %s before acceptance',
  async (statement) => {
    await installApp();

    expect(screen.getByText(statement)).toBeVisible();
  },
);

it('asks for notification access on Android only', async () => {
  await installApp();

  await acceptDisclaimer();

  expect(
    screen.getByRole('button', { name: IS_ANDROID ? 'Allow notification access' : 'Allow alerts' }),
  ).toBeVisible();
});

it('confirms the alert permission once it is granted', async () => {
  await installApp();
  await advanceToAlertStep();

  await pressButton('Allow alerts');

  expect(screen.getByText('Alerts are allowed')).toBeVisible();
});

it('updates a permission on return from the system settings', async () => {
  const device = await installApp();
  await acceptDisclaimer();
  device.captureSource.permissionStatus = 'granted';
  device.alertScheduler.permissionStatus = 'granted';

  await returnToForeground();

  expect(
    screen.getByText(IS_ANDROID ? 'Notification access is allowed' : 'Alerts are allowed'),
  ).toBeVisible();
});
