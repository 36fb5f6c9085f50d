import { EventEmitter } from 'node:events';

// jest-expo mocks Expo Go's native module, but the app runs only as its own build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/**
 * Installs a mock where Expo's runtime installs the native module, and returns its event emitter.
 * A library resolves its native modules when it is imported, so a test imports the mocks first.
 */
export function installExpoModule(moduleName: string, members: object = {}) {
  const emitter = new EventEmitter();
  globalThis.expo.modules[moduleName] = {
    __expo_module_name__: moduleName,
    addListener: (eventName: string, listener: (event: unknown) => void) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName: string, event: unknown) => emitter.emit(eventName, event),
    ...members,
  };
  return emitter;
}
