import './mocks/backgroundTaskModules';
import './mocks/fileModules';
import './mocks/listenerModule';
import './mocks/netInfoModule';
import { resetNotificationState } from './mocks/notificationModules';

import { createExpoAlertScheduler } from '@/adapters/expoAlertScheduler';
import { createExpoBackgroundScheduler } from '@/adapters/expoBackgroundScheduler';
import { createExpoCryptoProvider } from '@/adapters/expoCryptoProvider';
import { createExpoFileGateway } from '@/adapters/expoFileGateway';
import { createNetInfoNetworkMonitor } from '@/adapters/netInfoNetworkMonitor';
import { createNotificationListenerCaptureSource } from '@/adapters/notificationListenerCaptureSource';
import type { KeyValueStorage } from '@/store/createPersistedStore';
import { NOW } from '../builders';
import { createTestDevice, type TestDeviceOptions } from '../createTestDevice';

// The simulated processes share one AppRegistry, which warns when a task registration is replaced.
const printWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((...args) => {
  if (!String(args[0]).startsWith('registerHeadlessTask')) printWarning(...args);
});

/** Defers each operation to a later event loop iteration, as AsyncStorage does, so that tasks interleave. */
function addLatency(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => new Promise(setImmediate).then(() => storage.getItem(key)),
    setItem: (key, value) => new Promise(setImmediate).then(() => storage.setItem(key, value)),
  };
}

/** A test device at `NOW` whose processes use the production adapters over mocked native modules. */
export function createNativeDevice(options?: TestDeviceOptions) {
  jest.useFakeTimers({ now: NOW, doNotFake: ['setImmediate', 'nextTick'] });
  resetNotificationState();
  const { server, storage, startProcess, readStoredData } = createTestDevice(options);

  return {
    server,
    readStoredData,
    startProcess: () =>
      startProcess({
        alertScheduler: createExpoAlertScheduler(),
        backgroundScheduler: createExpoBackgroundScheduler(),
        captureSource: createNotificationListenerCaptureSource(),
        cryptoProvider: createExpoCryptoProvider(),
        fileGateway: createExpoFileGateway(),
        networkMonitor: createNetInfoNetworkMonitor(),
        storage: addLatency(storage),
      }),
  };
}
