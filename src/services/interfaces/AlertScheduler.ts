export type AlertPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface AlertContent {
  title: string;
  body: string;
  /** The route that a tap opens, such as `/offering/o_101`. */
  route: string;
}

export interface ScheduledAlert extends AlertContent {
  id: string;
  fireAt: Date;
}

/** `alert` interrupts the user; `activity` reports what the app did, without a sound. */
export type NotificationChannel = 'alert' | 'activity';

/** Local notifications. Without the alert permission, scheduling and presenting do nothing. */
export interface AlertScheduler {
  /** Schedules on the `alert` channel, replacing a pending alert that has the same id. */
  scheduleAlert: (alert: ScheduledAlert) => Promise<void>;
  cancelAlert: (id: string) => Promise<void>;
  cancelAllAlerts: () => Promise<void>;
  getScheduledAlerts: () => Promise<ScheduledAlert[]>;
  presentNotification: (content: AlertContent, channel: NotificationChannel) => Promise<void>;
  dismissPresentedNotifications: () => Promise<void>;
  /** Creates or renames the Android channels. Android 13 shows no permission prompt until one exists. */
  configureChannels: (channelNames: Record<NotificationChannel, string>) => Promise<void>;
  getPermissionStatus: () => Promise<AlertPermissionStatus>;
  /** Shows the system prompt, or the app's system settings when the prompt can no longer be shown. */
  requestPermission: () => Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (route: string) => void) => () => void;
}
