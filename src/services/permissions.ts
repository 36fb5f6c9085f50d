import type { AppContext } from './appContext';
import { reconcileAlerts } from './reconcileAlerts';

/** Reads both permissions, which the user can change in the system settings at any time. */
export async function refreshPermissions(context: AppContext): Promise<void> {
  await reconcileAlerts(context);
  const capturePermission = (await context.captureSource?.getPermissionStatus()) ?? null;
  context.deviceStore.setState({ capturePermission });
}

export async function requestAlertPermission(context: AppContext): Promise<void> {
  await context.alertScheduler.requestPermission();
  await refreshPermissions(context);
}

export async function requestCapturePermission(context: AppContext): Promise<void> {
  await context.captureSource?.openPermissionSettings();
  await refreshPermissions(context);
}
