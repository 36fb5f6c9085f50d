import type { AppContext } from '@/services/appContext';
import type { AlertContent, ScheduledAlert } from '@/services/interfaces/AlertScheduler';
import { refreshPermissions } from '@/services/permissions';
import type { PostedNotification } from './fakeCaptureSource';
import {
  alertScheduler,
  backgroundScheduler,
  captureSource,
  changeSystemSettings,
  type SystemSettings,
} from './simulatedDevice';

/** What the control panel does. Browser tests use the same object as `globalThis.devControls`. */
export interface DevControls {
  postNotification: (notification: PostedNotification) => Promise<void>;
  getScheduledAlerts: () => ScheduledAlert[];
  getPresentedNotifications: () => AlertContent[];
  tapNotification: (route: string) => void;
  setAlertPermission: (status: SystemSettings['alertPermission']) => Promise<void>;
  setCapturePermission: (status: SystemSettings['capturePermission']) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  runBackgroundTask: () => Promise<void>;
}

declare global {
  var devControls: DevControls;
}

export function createDevControls(context: AppContext): DevControls {
  // On a phone, the app reads the permissions again when the user returns from the system settings.
  async function changePermissions(changes: Partial<SystemSettings>): Promise<void> {
    await changeSystemSettings(changes);
    await refreshPermissions(context);
  }

  return {
    postNotification: captureSource.postNotification,
    getScheduledAlerts: alertScheduler.listAlerts,
    getPresentedNotifications: () => [...alertScheduler.presentedNotifications],
    tapNotification: alertScheduler.tapNotification,
    setAlertPermission: (alertPermission) => changePermissions({ alertPermission }),
    setCapturePermission: (capturePermission) => changePermissions({ capturePermission }),
    setOnline: (isOnline) => changeSystemSettings({ isOnline }),
    runBackgroundTask: backgroundScheduler.runTask,
  };
}
