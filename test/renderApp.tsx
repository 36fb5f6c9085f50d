import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Platform, View } from 'react-native';
import { AppProviders } from '@/components/layout/AppProviders';
import type { PostedNotification } from '../dev/fakeCaptureSource';
import { NOW } from './builders';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

export const IS_ANDROID = Platform.OS === 'android';

const appStateListeners = new Set<Parameters<typeof AppState.addEventListener>[1]>();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  // The pickers open only once they have measured their field.
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((onMeasured) => onMeasured(16, 100, 358, 52));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts an app process on `device` and renders the real routes at `path`. */
export async function launchApp(device: TestDevice, path = '/') {
  const context = device.startProcess(IS_ANDROID ? {} : { captureSource: null });
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders context={context}>{children}</AppProviders>,
  });
  // The first pass loads the stores; the second completes the requests that the screens then start.
  await advanceTime();
  await advanceTime();
}

export async function renderApp(path: string, options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  await launchApp(device, path);
  return device;
}

export async function restartApp(device: TestDevice, path = '/') {
  screen.unmount();
  await launchApp(device, path);
}

export async function returnToForeground() {
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime();
}

export async function pressElement(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'link',
  name: string | RegExp,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectOption(fieldLabel: string | RegExp, optionLabel: string | RegExp) {
  await pressButton(fieldLabel);
  await pressButton(optionLabel);
}

export async function postNotification(device: TestDevice, notification: PostedNotification) {
  await act(() => device.captureSource.postNotification(notification));
}

export function disconnectDevice({ networkMonitor, server }: TestDevice) {
  server.fault = 'refused';
  act(() => networkMonitor.setOnline(false));
}
