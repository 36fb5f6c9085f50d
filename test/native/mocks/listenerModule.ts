// The Android side of react-native-android-notification-listener.
import { AppRegistry, NativeModules, Platform } from 'react-native';

const HEADLESS_TASK_NAME = 'RNAndroidNotificationListenerHeadlessJs';

const taskResolvers: (() => void)[] = [];

export const getListenerPermissionStatus = jest.fn(async () => 'authorized');

if (Platform.OS === 'android') {
  NativeModules.RNAndroidNotificationListener = { getPermissionStatus: getListenerPermissionStatus };
  NativeModules.HeadlessJsTaskSupport = { notifyTaskFinished: (taskId: number) => taskResolvers[taskId]?.() };
}

/** The task data for a notification: every field that the patched RNNotification.java serializes. */
export function buildTaskData(fields: Record<string, string>) {
  return {
    notification: JSON.stringify({
      app: 'com.kakao.talk',
      time: String(Date.now()),
      title: '',
      titleBig: '',
      text: '',
      subText: '',
      summaryText: '',
      bigText: '',
      audioContentsURI: '',
      imageBackgroundURI: '',
      extraInfoText: '',
      groupedMessages: [],
      ...fields,
    }),
  };
}

/** Starts the listener's headless task and resolves when React Native reports it as finished. */
export function runListenerTask(taskData: object) {
  return new Promise<void>((resolve) => {
    const taskId = taskResolvers.length;
    taskResolvers.push(resolve);
    AppRegistry.startHeadlessTask(taskId, HEADLESS_TASK_NAME, taskData);
  });
}
