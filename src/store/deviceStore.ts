import { createStore, type StoreApi } from 'zustand/vanilla';

/** The last known state of the operating system. It is not persisted. A null status has not been read yet. */
export interface DeviceState {
  isOnline: boolean;
  alertPermission: 'granted' | 'denied' | 'undetermined' | null;
  capturePermission: 'granted' | 'denied' | null;
  alertReconciliation: 'succeeded' | 'failed' | null;
  /** Earliest first. */
  scheduledAlerts: { id: string; fireAt: Date; title: string; body: string }[];
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    alertPermission: null,
    capturePermission: null,
    alertReconciliation: null,
    scheduledAlerts: [],
  }));
}
