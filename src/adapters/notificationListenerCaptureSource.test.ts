import {
  buildTaskData,
  getListenerPermissionStatus,
  runListenerTask,
} from '../../test/native/mocks/listenerModule';

import { Linking, Platform } from 'react-native';
import { createNotificationListenerCaptureSource } from './notificationListenerCaptureSource';

if (Platform.OS === 'ios') {
  it('has no capture source on iOS', () => {
    expect(createNotificationListenerCaptureSource()).toBeNull();
  });
} else {
  const captureSource = createNotificationListenerCaptureSource()!;
  const handler = jest.fn();
  const consoleSpies = (['log', 'warn', 'error'] as const).map((method) => jest.spyOn(console, method));
  const getConsoleCalls = () => consoleSpies.flatMap((spy) => spy.mock.calls);

  beforeAll(() => captureSource.registerHandler(handler));
  beforeEach(() => jest.clearAllMocks());

  describe('headless task', () => {
    it('maps the listener payload to a notification', async () => {
      await runListenerTask(
        buildTaskData({ title: '샘플증권', text: '배정수량: 12주', time: '1788310800000' }),
      );

      expect(handler.mock.calls).toEqual([
        [
          {
            packageName: 'com.kakao.talk',
            title: '샘플증권',
            body: '배정수량: 12주',
            postedAt: new Date('2026-09-02T10:00:00+09:00'),
          },
        ],
      ]);
    });

    it('prefers bigText to the truncated text', async () => {
      await runListenerTask(buildTaskData({ text: '배정수량: 1…', bigText: '배정수량: 12주' }));

      expect(handler).toHaveBeenCalledWith(expect.objectContaining({ body: '배정수량: 12주' }));
    });

    it('passes the room name of a group chat', async () => {
      await runListenerTask(buildTaskData({ text: '배정수량: 12주', subText: '공모주 모임' }));

      expect(handler).toHaveBeenCalledWith(expect.objectContaining({ subText: '공모주 모임' }));
    });

    it('finishes after the handler has finished', async () => {
      let isHandled = false;
      handler.mockImplementationOnce(async () => {
        await new Promise(setImmediate);
        isHandled = true;
      });

      await runListenerTask(buildTaskData({ text: '배정수량: 12주' }));

      expect(isHandled).toBe(true);
    });

    it.each([
      ['no notification', {}],
      ['invalid JSON', { notification: '{"text": "배정수량' }],
      ['missing fields', { notification: '{}' }],
      ['a non-numeric time', buildTaskData({ time: 'yesterday' })],
    ])('drops task data with %s without logging', async (_description, taskData) => {
      await runListenerTask(taskData);

      expect(handler).not.toHaveBeenCalled();
      expect(getConsoleCalls()).toEqual([]);
    });

    it('finishes without logging when the handler rejects', async () => {
      handler.mockRejectedValueOnce(new Error('storage write failed'));

      await runListenerTask(buildTaskData({ text: '배정수량: 12주' }));

      expect(getConsoleCalls()).toEqual([]);
    });
  });

  describe('permission', () => {
    it.each([
      ['authorized', 'granted'],
      ['denied', 'denied'],
      ['unknown', 'denied'],
    ])('reports the native status %s as %s', async (nativeStatus, expectedStatus) => {
      getListenerPermissionStatus.mockResolvedValueOnce(nativeStatus);

      expect(await captureSource.getPermissionStatus()).toBe(expectedStatus);
    });

    it('opens the notification listener settings', async () => {
      await captureSource.openPermissionSettings();

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS',
        undefined,
      );
    });
  });
}
