import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import type {
  AlertContent,
  AlertPermissionStatus,
  AlertScheduler,
  NotificationChannel,
  ScheduledAlert,
} from '@/services/interfaces/AlertScheduler';

const ALERT_CHANNEL: NotificationChannel = 'alert';
const ACTIVITY_CHANNEL: NotificationChannel = 'activity';

const tapDataSchema = z.object({ route: z.string() });
// iOS reports a date trigger as an interval with no start time, so fireAt is also stored in the data.
const alertDataSchema = tapDataSchema.extend({ fireAt: z.coerce.date() });

async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Android never reports `undetermined`: from Android 13 the status is `denied` before the first prompt. */
async function getPermissionStatus(): Promise<AlertPermissionStatus> {
  if (await isAlertChannelBlocked()) return 'denied';
  const { status } = await Notifications.getPermissionsAsync();
  return status;
}

async function hasPermission(): Promise<boolean> {
  return (await getPermissionStatus()) === 'granted';
}

async function requestPermission(): Promise<void> {
  if (await hasPermission()) return;
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (canAskAgain && !granted) {
    await Notifications.requestPermissionsAsync();
  } else {
    await Linking.openSettings();
  }
}

async function configureChannels(channelNames: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: channelNames.alert,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(ACTIVITY_CHANNEL, {
    name: channelNames.activity,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

function buildContent(
  { title, body, route, fireAt }: AlertContent & { fireAt?: Date },
  channel: NotificationChannel,
): Notifications.NotificationContentInput {
  const isAlert = channel === ALERT_CHANNEL;
  return {
    title,
    body,
    data: fireAt ? { route, fireAt: fireAt.toISOString() } : { route },
    sound: isAlert,
    interruptionLevel: isAlert ? 'timeSensitive' : 'active',
  };
}

async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
  if (!(await hasPermission())) return;
  // iOS rejects a date trigger in the past.
  if (alert.fireAt.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: buildContent(alert, ALERT_CHANNEL),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alert.fireAt,
      channelId: ALERT_CHANNEL,
    },
  });
}

async function presentNotification(content: AlertContent, channel: NotificationChannel): Promise<void> {
  if (!(await hasPermission())) return;
  await Notifications.scheduleNotificationAsync({
    content: buildContent(content, channel),
    trigger: { channelId: channel },
  });
}

async function getScheduledAlerts(): Promise<ScheduledAlert[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    // iOS reports an empty string as null.
    title: content.title ?? '',
    body: content.body ?? '',
    ...alertDataSchema.parse(content.data),
  }));
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  // The native module stores a response before emitting it, and a cold start can deliver it both ways.
  // Reading and clearing only the stored response reports each tap once.
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const tapData = tapDataSchema.safeParse(response.notification.request.content.data);
    if (tapData.success) listener(tapData.data.route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

export function createExpoAlertScheduler(): AlertScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    scheduleAlert,
    cancelAlert: Notifications.cancelScheduledNotificationAsync,
    cancelAllAlerts: Notifications.cancelAllScheduledNotificationsAsync,
    getScheduledAlerts,
    presentNotification,
    dismissPresentedNotifications: Notifications.dismissAllNotificationsAsync,
    configureChannels,
    getPermissionStatus,
    requestPermission,
    subscribeToTaps,
  };
}
