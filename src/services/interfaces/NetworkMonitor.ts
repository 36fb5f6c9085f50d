export interface NetworkMonitor {
  /** Reports the current state and each later change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
