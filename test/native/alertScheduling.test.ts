import { createNativeDevice } from './createNativeDevice';

import type { Offering } from '@/domain/offering';
import { reconcileAlerts } from '@/services/reconcileAlerts';
import { buildOffering } from '../buildOffering';
import { buildAllocation, NOW } from '../builders';
import { runBackgroundTask } from './mocks/backgroundTaskModules';
import { notificationState } from './mocks/notificationModules';

const DEFAULT_ALERT_TIMES = ['08:30', '08:45', '08:55'];

function getAlertTimestamps(listingDate: string) {
  return DEFAULT_ALERT_TIMES.map((time) => Date.parse(`${listingDate}T${time}:00+09:00`));
}

function getPendingTriggers() {
  return [...notificationState.pendingRequests.values()].map(({ trigger }) => trigger);
}

function getPendingTimestamps() {
  return getPendingTriggers()
    .map((trigger) => Number(trigger?.timestamp))
    .sort((left, right) => left - right);
}

describe('one allocation', () => {
  let device: ReturnType<typeof createNativeDevice>;

  async function syncInBackground(changes: Partial<Offering>) {
    device.server.offerings = [buildOffering({ ...changes, updatedAt: NOW.toISOString() })];
    device.startProcess();
    await runBackgroundTask();
  }

  beforeEach(async () => {
    device = createNativeDevice({ allocations: [buildAllocation()] });
    await reconcileAlerts(device.startProcess());
  });

  it('schedules a typed date trigger for each lead time', () => {
    expect(getPendingTriggers()).toEqual(
      getAlertTimestamps('2026-09-10').map((timestamp) => ({ type: 'date', timestamp, channelId: 'alert' })),
    );
  });

  it('moves the alerts of a postponed listing', async () => {
    await syncInBackground({ listingDate: '2026-09-17' });

    expect(getPendingTimestamps()).toEqual(getAlertTimestamps('2026-09-17'));
  });

  it('cancels the alerts of a withdrawn offering', async () => {
    await syncInBackground({ status: 'withdrawn' });

    expect(getPendingTimestamps()).toEqual([]);
  });

  it('restores the alarms that a force stop cancelled', async () => {
    notificationState.alarmIds.clear();

    await reconcileAlerts(device.startProcess());

    expect(notificationState.alarmIds.size).toBe(3);
  });

  it('does not schedule an unchanged alert twice in one process', async () => {
    const context = device.startProcess();
    await reconcileAlerts(context);
    const storeRequest = jest.spyOn(notificationState.pendingRequests, 'set');

    await reconcileAlerts(context);

    expect(storeRequest).not.toHaveBeenCalled();
  });
});

it('schedules the alerts of a listing date that arrives while the app is closed', async () => {
  const device = createNativeDevice({
    offerings: [buildOffering({ listingDate: null })],
    allocations: [buildAllocation()],
  });
  device.server.offerings = [buildOffering({ listingDate: '2026-09-10', updatedAt: NOW.toISOString() })];
  device.startProcess();

  await runBackgroundTask();

  expect(getPendingTimestamps()).toEqual(getAlertTimestamps('2026-09-10'));
});

describe('22 allocations with three lead times', () => {
  const listingDates = Array.from({ length: 22 }, (_, index) => `2026-10-${index + 10}`);
  const allTimestamps = listingDates.flatMap(getAlertTimestamps);

  beforeEach(async () => {
    const offerings = listingDates.map((listingDate) => buildOffering({ id: listingDate, listingDate }));
    const allocations = offerings.map(({ id }) => buildAllocation({ id, offeringId: id })).reverse();
    await reconcileAlerts(createNativeDevice({ offerings, allocations }).startProcess());
  });

  it('schedules the earliest 64 of the 66 alerts', () => {
    expect(getPendingTimestamps()).toEqual(allTimestamps.slice(0, 64));
  });

  it('schedules the remaining alerts in the background after the first listing', async () => {
    jest.setSystemTime(new Date('2026-10-10T12:00:00+09:00'));

    await runBackgroundTask();

    expect(getPendingTimestamps()).toEqual(allTimestamps.slice(3));
  });
});
