// The native modules of expo-notifications, with the result shapes of their Kotlin and Swift sources.
import { Platform } from 'react-native';
import { installExpoModule } from './installExpoModule';

interface NativeRequest {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { type: string; timestamp?: number; channelId?: string } | null;
}

export const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };
export const UNREQUESTED_PERMISSION = {
  status: Platform.OS === 'android' ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};

function createInitialState() {
  return {
    permission: GRANTED_PERMISSION,
    promptCount: 0,
    channels: new Map<string, object>(),
    pendingRequests: new Map<string, NativeRequest>(),
    /** The requests that the system will fire. A force stop on Android clears only this set. */
    alarmIds: new Set<string>(),
    presentedRequests: [] as NativeRequest[],
    lastResponse: null as object | null,
  };
}

export const notificationState = createInitialState();

export function resetNotificationState() {
  Object.assign(notificationState, createInitialState());
}

function serializeRequest({ identifier, content: { title, body, data }, trigger }: NativeRequest) {
  if (Platform.OS === 'android') {
    return {
      identifier,
      content: { title, body, dataString: JSON.stringify(data) },
      trigger: { type: trigger?.type, value: trigger?.timestamp, channelId: trigger?.channelId },
    };
  }
  return {
    identifier,
    content: { title: title || null, body: body || null, data },
    trigger: trigger?.timestamp
      ? { type: 'timeInterval', seconds: (trigger.timestamp - Date.now()) / 1000 }
      : null,
  };
}

installExpoModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: async (
    identifier: string,
    content: NativeRequest['content'],
    trigger: NativeRequest['trigger'],
  ) => {
    if (trigger?.type === 'date') {
      notificationState.pendingRequests.set(identifier, { identifier, content, trigger });
      notificationState.alarmIds.add(identifier);
    } else {
      notificationState.presentedRequests.push({ identifier, content, trigger });
    }
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () =>
    [...notificationState.pendingRequests.values()].map(serializeRequest),
  cancelScheduledNotificationAsync: async (identifier: string) => {
    notificationState.pendingRequests.delete(identifier);
    notificationState.alarmIds.delete(identifier);
  },
  cancelAllScheduledNotificationsAsync: async () => {
    notificationState.pendingRequests.clear();
    notificationState.alarmIds.clear();
  },
});

installExpoModule('ExpoNotificationPresenter', {
  dismissAllNotificationsAsync: async () => {
    notificationState.presentedRequests = [];
  },
});

installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => notificationState.permission,
  requestPermissionsAsync: async () => {
    notificationState.promptCount += 1;
    return notificationState.permission;
  },
});

installExpoModule('ExpoNotificationChannelGroupManager');

installExpoModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (channelId: string) => notificationState.channels.get(channelId) ?? null,
  setNotificationChannelAsync: async (channelId: string, channel: object) => {
    notificationState.channels.set(channelId, channel);
  },
});

const responseEmitter = installExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse: () => {
    notificationState.lastResponse = null;
  },
});

const handleNotificationAsync = jest.fn();
const handlerEmitter = installExpoModule('ExpoNotificationsHandlerModule', { handleNotificationAsync });

function getLastPresentedNotification() {
  const request = notificationState.presentedRequests.at(-1);
  if (!request) throw new Error('presentedRequests is empty');
  return { request: serializeRequest(request), date: Date.now() };
}

/** Stores the response synchronously and emits its event asynchronously, as the native module does. */
export async function tapLastNotification() {
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: getLastPresentedNotification(),
  };
  notificationState.lastResponse = response;
  await Promise.resolve();
  responseEmitter.emit('onDidReceiveNotificationResponse', response);
}

/** Resolves to the behavior that the app requests for a notification received in the foreground. */
export function getForegroundBehavior() {
  return new Promise((resolve) => {
    handleNotificationAsync.mockImplementationOnce((_id, behavior) => resolve(behavior));
    const notification = getLastPresentedNotification();
    handlerEmitter.emit('onHandleNotification', { id: notification.request.identifier, notification });
  });
}
