import type { NetworkMonitor } from '@/services/interfaces/NetworkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
