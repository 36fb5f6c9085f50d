import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AlertPermissionStatus } from '@/services/interfaces/AlertScheduler';
import type { CapturePermissionStatus } from '@/services/interfaces/CaptureSource';
import { createFakeAlertScheduler } from '../test/fakes/fakeAlertScheduler';
import { createFakeBackgroundScheduler } from '../test/fakes/fakeBackgroundScheduler';
import { createFakeNetworkMonitor } from '../test/fakes/fakeNetworkMonitor';
import { createFakeCaptureSource } from './fakeCaptureSource';

export interface SystemSettings {
  alertPermission: AlertPermissionStatus;
  capturePermission: CapturePermissionStatus;
  isOnline: boolean;
}

/** The settings of the simulated operating system. Like a real one's, they survive a restart of the app. */
export const useSystemSettings = create<SystemSettings>()(
  persist(
    (): SystemSettings => ({ alertPermission: 'undetermined', capturePermission: 'denied', isOnline: true }),
    {
      name: 'development/system-settings',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export const alertScheduler = createFakeAlertScheduler();
export const backgroundScheduler = createFakeBackgroundScheduler();
export const captureSource = createFakeCaptureSource();
export const networkMonitor = createFakeNetworkMonitor();

useSystemSettings.subscribe(({ alertPermission, capturePermission, isOnline }) => {
  alertScheduler.permissionStatus = alertPermission;
  captureSource.permissionStatus = capturePermission;
  networkMonitor.setOnline(isOnline);
});

export async function changeSystemSettings(changes: Partial<SystemSettings>): Promise<void> {
  await useSystemSettings.setState(changes);
}

alertScheduler.requestPermission = () => changeSystemSettings({ alertPermission: 'granted' });
captureSource.openPermissionSettings = () => changeSystemSettings({ capturePermission: 'granted' });
