import type {
  CapturePermissionStatus,
  CaptureSource,
  IncomingNotification,
  NotificationHandler,
} from '@/services/interfaces/CaptureSource';

export type PostedNotification = Omit<IncomingNotification, 'postedAt'> & { postedAt?: Date };

export interface FakeCaptureSource extends CaptureSource {
  permissionStatus: CapturePermissionStatus;
  /** Resolves once the app has handled the notification. Without access, the app never receives it. */
  postNotification: (notification: PostedNotification) => Promise<void>;
}

export function createFakeCaptureSource(
  permissionStatus: CapturePermissionStatus = 'granted',
): FakeCaptureSource {
  let handleNotification: NotificationHandler | undefined;

  const source: FakeCaptureSource = {
    permissionStatus,
    async postNotification(notification) {
      if (source.permissionStatus === 'granted') {
        await handleNotification?.({ postedAt: new Date(), ...notification });
      }
    },
    registerHandler(handler) {
      handleNotification = handler;
    },
    getPermissionStatus: () => Promise.resolve(source.permissionStatus),
    // Acts as a user who grants access in the system settings.
    openPermissionSettings() {
      source.permissionStatus = 'granted';
      return Promise.resolve();
    },
  };
  return source;
}
