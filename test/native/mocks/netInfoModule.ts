// jest-expo mocks NetInfo's native module. As on iOS, its state has no isInternetReachable field.
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

export function emitNetworkState(state: { type: string; isConnected: boolean | null }) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
