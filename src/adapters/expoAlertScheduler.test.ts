import {
  DENIED_PERMISSION,
  getForegroundBehavior,
  GRANTED_PERMISSION,
  notificationState,
  resetNotificationState,
  tapLastNotification,
  UNREQUESTED_PERMISSION,
} from '../../test/native/mocks/notificationModules';

import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertScheduler } from '@/services/interfaces/AlertScheduler';
import { createExpoAlertScheduler } from './expoAlertScheduler';

const CONTENT = { title: '가나바이오 상장 30분 전이에요', body: '샘플증권', route: '/offering/o_101' };
const ALERT = { ...CONTENT, id: 'alert-1', fireAt: new Date('2026-09-10T08:30:00+09:00') };
const CHANNEL_NAMES = { alert: '상장 알림', activity: '자동 등록' };

let scheduler: AlertScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-09-09T12:00:00+09:00') });
  jest.clearAllMocks();
  resetNotificationState();
  scheduler = createExpoAlertScheduler();
});

describe('scheduleAlert', () => {
  it('passes a typed date trigger on the alert channel', async () => {
    await scheduler.scheduleAlert(ALERT);

    expect(notificationState.pendingRequests.get(ALERT.id)?.trigger).toEqual({
      type: 'date',
      timestamp: ALERT.fireAt.getTime(),
      channelId: 'alert',
    });
  });

  it('requests a time-sensitive notification with a sound', async () => {
    await scheduler.scheduleAlert(ALERT);

    expect(notificationState.pendingRequests.get(ALERT.id)?.content).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: true,
    });
  });

  it('replaces a pending alert that has the same id', async () => {
    const postponedAlert = { ...ALERT, fireAt: new Date('2026-09-17T08:30:00+09:00') };

    await scheduler.scheduleAlert(ALERT);
    await scheduler.scheduleAlert(postponedAlert);

    expect(await scheduler.getScheduledAlerts()).toEqual([postponedAlert]);
  });

  it('skips an alert whose fireAt is not in the future', async () => {
    await scheduler.scheduleAlert({ ...ALERT, fireAt: new Date() });

    expect(notificationState.pendingRequests.size).toBe(0);
  });

  it('schedules nothing without permission', async () => {
    notificationState.permission = DENIED_PERMISSION;

    await scheduler.scheduleAlert(ALERT);

    expect(notificationState.pendingRequests.size).toBe(0);
  });
});

describe('getScheduledAlerts', () => {
  it('returns an alert that an earlier process scheduled, unchanged', async () => {
    await scheduler.scheduleAlert(ALERT);
    jest.advanceTimersByTime(3_600_000);

    expect(await createExpoAlertScheduler().getScheduledAlerts()).toEqual([ALERT]);
  });

  it('returns an empty body as an empty string', async () => {
    await scheduler.scheduleAlert({ ...ALERT, body: '' });

    expect(await scheduler.getScheduledAlerts()).toEqual([{ ...ALERT, body: '' }]);
  });
});

describe('cancellation', () => {
  const otherAlert = { ...ALERT, id: 'alert-2' };

  beforeEach(async () => {
    await scheduler.scheduleAlert(ALERT);
    await scheduler.scheduleAlert(otherAlert);
  });

  it('cancels only the alert with the given id', async () => {
    await scheduler.cancelAlert(ALERT.id);

    expect(await scheduler.getScheduledAlerts()).toEqual([otherAlert]);
  });

  it('cancels all alerts', async () => {
    await scheduler.cancelAllAlerts();

    expect(await scheduler.getScheduledAlerts()).toEqual([]);
  });
});

describe('presentNotification', () => {
  it('presents an activity notification without a sound', async () => {
    await scheduler.presentNotification(CONTENT, 'activity');

    expect(notificationState.presentedRequests).toMatchObject([
      { content: { title: CONTENT.title, body: CONTENT.body, sound: false, interruptionLevel: 'active' } },
    ]);
  });

  it('presents nothing without permission', async () => {
    notificationState.permission = DENIED_PERMISSION;

    await scheduler.presentNotification(CONTENT, 'alert');

    expect(notificationState.presentedRequests).toEqual([]);
  });

  it('shows a notification while the app is in the foreground', async () => {
    await scheduler.presentNotification(CONTENT, 'alert');

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('dismisses the presented notifications', async () => {
    await scheduler.presentNotification(CONTENT, 'activity');

    await scheduler.dismissPresentedNotifications();

    expect(notificationState.presentedRequests).toEqual([]);
  });
});

describe('permission', () => {
  it.each([GRANTED_PERMISSION, DENIED_PERMISSION])('reports the status $status', async (permission) => {
    notificationState.permission = permission;

    expect(await scheduler.getPermissionStatus()).toBe(permission.status);
  });

  it('shows the system prompt on the first request', async () => {
    notificationState.permission = UNREQUESTED_PERMISSION;

    await scheduler.requestPermission();

    expect(notificationState.promptCount).toBe(1);
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it('opens the system settings when the prompt can no longer be shown', async () => {
    notificationState.permission = DENIED_PERMISSION;

    await scheduler.requestPermission();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('does not leave the app when the permission is already granted', async () => {
    await scheduler.requestPermission();

    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(() => scheduler.presentNotification(CONTENT, 'alert'));
  afterEach(() => unsubscribe());

  it('reports the route of a tap', async () => {
    unsubscribe = scheduler.subscribeToTaps(listener);

    await tapLastNotification();

    expect(listener.mock.calls).toEqual([[CONTENT.route]]);
  });

  it('reports the tap that launched the app', async () => {
    await tapLastNotification();

    unsubscribe = scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[CONTENT.route]]);
  });

  it('reports a launch tap once when its event arrives after the subscription', async () => {
    const eventDelivery = tapLastNotification();
    unsubscribe = scheduler.subscribeToTaps(listener);
    await eventDelivery;

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a tap when the subscriber remounts', async () => {
    await tapLastNotification();
    unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();
    unsubscribe = scheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a second tap that has the same route', async () => {
    unsubscribe = scheduler.subscribeToTaps(listener);

    await tapLastNotification();
    await scheduler.presentNotification(CONTENT, 'alert');
    await tapLastNotification();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reports nothing after unsubscribing', async () => {
    unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();
    await tapLastNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('creates a high-importance alert channel and a silent activity channel', async () => {
      await scheduler.configureChannels(CHANNEL_NAMES);

      expect(Object.fromEntries(notificationState.channels)).toMatchObject({
        alert: { name: CHANNEL_NAMES.alert, importance: AndroidImportance.HIGH },
        activity: { name: CHANNEL_NAMES.activity, sound: null },
      });
    });

    it('presents a notification on the given channel', async () => {
      await scheduler.presentNotification(CONTENT, 'activity');

      expect(notificationState.presentedRequests[0]?.trigger?.channelId).toBe('activity');
    });

    it('reports a blocked alert channel as a denied permission', async () => {
      notificationState.channels.set('alert', { importance: AndroidImportance.NONE });

      expect(await scheduler.getPermissionStatus()).toBe('denied');
    });

    it('opens the system settings to unblock the alert channel', async () => {
      notificationState.channels.set('alert', { importance: AndroidImportance.NONE });

      await scheduler.requestPermission();

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
}
