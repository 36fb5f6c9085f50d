import * as Linking from 'expo-linking';
import { AppRegistry, Platform } from 'react-native';
import NotificationListener, {
  RNAndroidNotificationListenerHeadlessJsName,
} from 'react-native-android-notification-listener';
import * as z from 'zod';
import type {
  CaptureSource,
  IncomingNotification,
  NotificationHandler,
} from '@/services/interfaces/CaptureSource';

const LISTENER_SETTINGS_ACTION = 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS';

const taskDataSchema = z.object({ notification: z.string() });

const payloadSchema = z.object({
  app: z.string(),
  /** Milliseconds since the Unix epoch. */
  time: z.string().regex(/^\d+$/),
  title: z.string(),
  text: z.string(),
  bigText: z.string(),
  subText: z.string(),
});

function parseTaskData(taskData: unknown): IncomingNotification {
  const payload = payloadSchema.parse(JSON.parse(taskDataSchema.parse(taskData).notification));
  return {
    packageName: payload.app,
    title: payload.title,
    body: payload.bigText || payload.text,
    subText: payload.subText || undefined,
    postedAt: new Date(Number(payload.time)),
  };
}

function registerHandler(handler: NotificationHandler): void {
  AppRegistry.registerHeadlessTask(RNAndroidNotificationListenerHeadlessJsName, () => async (taskData) => {
    try {
      await handler(parseTaskData(taskData));
    } catch {
      // React Native logs the error of a rejected task, which can quote the message, and holds the wake
      // lock until the task's timeout.
    }
  });
}

/** Returns null on iOS, which has no notification listener. */
export function createNotificationListenerCaptureSource(): CaptureSource | null {
  if (Platform.OS !== 'android') return null;
  return {
    registerHandler,
    getPermissionStatus: async () =>
      (await NotificationListener.getPermissionStatus()) === 'authorized' ? 'granted' : 'denied',
    openPermissionSettings: () => Linking.sendIntent(LISTENER_SETTINGS_ACTION),
  };
}
