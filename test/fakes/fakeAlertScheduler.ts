import type {
  AlertContent,
  AlertPermissionStatus,
  AlertScheduler,
  ScheduledAlert,
} from '@/services/interfaces/AlertScheduler';

export interface FakeAlertScheduler extends AlertScheduler {
  permissionStatus: AlertPermissionStatus;
  /** The user's answer to the next permission prompt. */
  promptAnswer: AlertPermissionStatus;
  presentedNotifications: AlertContent[];
  /** Returns the pending alerts, earliest first. */
  listAlerts: () => ScheduledAlert[];
  /** A tap with no subscriber is delivered to the next one, as on a cold start. */
  tapNotification: (route: string) => void;
}

export function createFakeAlertScheduler(
  permissionStatus: AlertPermissionStatus = 'granted',
): FakeAlertScheduler {
  const alertsById = new Map<string, ScheduledAlert>();
  let tapListener: ((route: string) => void) | null = null;
  const undeliveredTaps: string[] = [];

  const scheduler: FakeAlertScheduler = {
    permissionStatus,
    promptAnswer: 'granted',
    presentedNotifications: [],
    listAlerts: () =>
      [...alertsById.values()].sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime()),
    tapNotification(route) {
      if (tapListener) tapListener(route);
      else undeliveredTaps.push(route);
    },

    async scheduleAlert(alert) {
      if (scheduler.permissionStatus === 'granted') alertsById.set(alert.id, alert);
    },
    async cancelAlert(id) {
      alertsById.delete(id);
    },
    cancelAllAlerts: async () => alertsById.clear(),
    getScheduledAlerts: async () => scheduler.listAlerts(),
    async presentNotification(content) {
      if (scheduler.permissionStatus === 'granted') scheduler.presentedNotifications.push(content);
    },
    async dismissPresentedNotifications() {
      scheduler.presentedNotifications = [];
    },
    configureChannels: async () => undefined,
    getPermissionStatus: async () => scheduler.permissionStatus,
    async requestPermission() {
      scheduler.permissionStatus = scheduler.promptAnswer;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      undeliveredTaps.splice(0).forEach((route) => listener(route));
      return () => {
        tapListener = null;
      };
    },
  };
  return scheduler;
}
