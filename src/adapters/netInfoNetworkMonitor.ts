import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/services/interfaces/NetworkMonitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which must not block requests.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
