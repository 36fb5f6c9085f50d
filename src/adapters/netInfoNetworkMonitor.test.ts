import { emitNetworkState } from '../../test/native/mocks/netInfoModule';

import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';

const fetchMock = jest.fn().mockRejectedValue(new Error('unexpected request'));
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(async () => {
  globalThis.fetch = fetchMock;
  listener.mockClear();
  unsubscribe = createNetInfoNetworkMonitor().subscribeToConnectivity(listener);
  await new Promise(setImmediate);
});

afterEach(() => unsubscribe());

it('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a lost connection', () => {
  emitNetworkState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('treats an unknown state as online', () => {
  emitNetworkState({ type: 'none', isConnected: false });
  emitNetworkState({ type: 'unknown', isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitNetworkState({ type: 'none', isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', () => {
  emitNetworkState({ type: 'cellular', isConnected: true });

  expect(fetchMock).not.toHaveBeenCalled();
});
