import { getVisibleNotices } from '@/domain/capture/notice';
import { buildUnmatchedCapture, NOW } from '../../../test/builders';
import { createTestDevice } from '../../../test/createTestDevice';
import { dismissCapture, dismissNotice } from './dismissals';

const receivedAt = NOW.toISOString();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('dismissCapture', () => {
  it('retains only the hash and the time', async () => {
    const context = createTestDevice({ captures: [buildUnmatchedCapture()] }).startProcess();

    await dismissCapture(context, 'c_1');

    const { captures } = await context.personalStore.read();
    expect(captures).toEqual([{ id: 'c_1', hash: 'hash-1', receivedAt, status: 'dismissed' }]);
  });
});

describe('dismissNotice', () => {
  it('deletes a zero-allocation notice', async () => {
    const device = createTestDevice({
      notices: [
        { id: 'n_1', kind: 'zeroAllocation', receivedAt, stockName: '누리셀', brokerage: '교보증권' },
      ],
    });

    await dismissNotice(device.startProcess(), 'n_1');

    expect(device.readStoredData().notices).toEqual([]);
  });

  it.each([
    [0, 'six days', '2026-09-08T17:00:00+09:00'],
    [1, 'a week', '2026-09-09T17:00:00+09:00'],
  ])(
    'leaves %i visible notices when content is hidden again after %s',
    async (expectedCount, _delay, time) => {
      const device = createTestDevice({ notices: [{ id: 'n_1', kind: 'hiddenContent', receivedAt }] });
      await dismissNotice(device.startProcess(), 'n_1');

      await device.captureSource.postNotification({
        packageName: 'com.kakao.talk',
        title: 'KakaoTalk',
        body: 'You have a new message.',
        postedAt: new Date(time),
      });

      expect(getVisibleNotices(device.readStoredData().notices)).toHaveLength(expectedCount);
    },
  );
});
