export type CapturePermissionStatus = 'granted' | 'denied';

export interface IncomingNotification {
  packageName: string;
  title: string;
  body: string;
  /** The room name of a group chat. */
  subText?: string;
  /** The time at which the system posted the notification. A redelivery has the same value. */
  postedAt: Date;
}

export type NotificationHandler = (notification: IncomingNotification) => Promise<void>;

/** Android's notification listener. */
export interface CaptureSource {
  /** Called once, from the entry file: the handler also runs in a headless task with no screen mounted. */
  registerHandler: (handler: NotificationHandler) => void;
  getPermissionStatus: () => Promise<CapturePermissionStatus>;
  openPermissionSettings: () => Promise<void>;
}
