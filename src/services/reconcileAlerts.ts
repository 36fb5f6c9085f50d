import type { TFunction } from 'i18next';
import { groupBy } from '@/domain/collections';
import { SUBSCRIPTION_CLOSING_TIME } from '@/domain/offering';
import { findHolderName, type Holder, type PersonalData } from '@/domain/personalData';
import { planAlerts, type PlannedAlert } from '@/domain/planAlerts';
import { joinParts } from '@/lib/joinParts';
import type { Transaction } from '@/store/createPersistedStore';
import type { AppContext } from './appContext';
import { getTranslator } from './getTranslator';
import type { AlertScheduler, ScheduledAlert } from './interfaces/AlertScheduler';

// The text has no quantity or amount, because it can appear on the lock screen.
function toScheduledAlert(alert: PlannedAlert, holders: Holder[], t: TFunction): ScheduledAlert {
  const { id, fireAt, offering } = alert;
  if (alert.kind === 'listing') {
    const { brokerage, holderId } = alert.allocation;
    return {
      id,
      fireAt,
      title: t('notifications.listingTitle', { name: offering.name, minutes: alert.leadMinutes }),
      body: joinParts([
        brokerage,
        findHolderName(holders, holderId),
        t('notifications.listingTime', { time: offering.listingTime }),
      ]),
      route: '/my-ipos',
    };
  }
  return {
    id,
    fireAt,
    title: t(`notifications.${alert.kind}Title`, { name: offering.name, time: SUBSCRIPTION_CLOSING_TIME }),
    body: offering.brokerages.join(', '),
    route: `/offering/${encodeURIComponent(offering.id)}`,
  };
}

function toFingerprint({ id, fireAt, title, body, route }: ScheduledAlert): string {
  return JSON.stringify([id, fireAt, title, body, route]);
}

async function applyDifference(
  scheduler: AlertScheduler,
  expectedAlerts: ScheduledAlert[],
  reschedulesAll: boolean,
): Promise<void> {
  if (expectedAlerts.length === 0) return scheduler.cancelAllAlerts();

  const pendingAlerts = await scheduler.getScheduledAlerts();
  const expectedIds = new Set(expectedAlerts.map(({ id }) => id));
  const pendingFingerprints = new Set(pendingAlerts.map(toFingerprint));
  for (const { id } of pendingAlerts) {
    if (!expectedIds.has(id)) await scheduler.cancelAlert(id);
  }
  for (const alert of expectedAlerts) {
    if (reschedulesAll || !pendingFingerprints.has(toFingerprint(alert))) {
      await scheduler.scheduleAlert(alert);
    }
  }
}

function recordAlertIds(data: PersonalData, plan: PlannedAlert[]): PersonalData {
  const listingAlerts = plan.filter((alert) => alert.kind === 'listing');
  const alertsByAllocationId = groupBy(listingAlerts, ({ allocation }) => allocation.id);
  const allocations = data.allocations.map((allocation) => {
    const alerts = alertsByAllocationId.get(allocation.id);
    if (!alerts && allocation.scheduledAlertIds.length === 0) return allocation;
    const scheduledAlertIds = alerts?.map(({ id }) => id) ?? [];
    const isUnchanged = scheduledAlertIds.join() === allocation.scheduledAlertIds.join();
    return isUnchanged ? allocation : { ...allocation, scheduledAlertIds };
  });
  const hasChanges = allocations.some((allocation, index) => allocation !== data.allocations[index]);
  return hasChanges ? { ...data, allocations } : data;
}

function planPermittedAlerts(
  { deviceStore, catalogueStore }: AppContext,
  data: PersonalData,
): PlannedAlert[] {
  if (deviceStore.getState().alertPermission !== 'granted') return [];
  return planAlerts(data, catalogueStore.state.getState().data.offerings, new Date());
}

async function runReconciliation(context: AppContext): Promise<void> {
  const { alertScheduler, personalStore, catalogueStore, deviceStore } = context;
  const alertPermission = await alertScheduler.getPermissionStatus();
  deviceStore.setState({ alertPermission });

  const data = await personalStore.read();
  const { catalogueSyncedAt } = await catalogueStore.read();
  // With the cache lost, the plan would be empty and would cancel valid alerts. The next sync reconciles.
  if (catalogueSyncedAt === null && data.allocations.length + data.favorites.length > 0) return;

  const plan = planPermittedAlerts(context, data);
  const t = getTranslator(context);
  const scheduledAlerts = plan.map((alert) => toScheduledAlert(alert, data.holders, t));

  await alertScheduler.configureChannels({
    alert: t('notifications.alertChannel'),
    activity: t('notifications.activityChannel'),
  });
  // Android drops the alarms of a force-stopped app while the library still lists them,
  // so the first reconciliation of each process schedules everything again.
  const reschedulesAll = deviceStore.getState().alertReconciliation !== 'succeeded';
  await applyDifference(alertScheduler, scheduledAlerts, reschedulesAll);
  await personalStore.update((currentData) => recordAlertIds(currentData, plan));
  deviceStore.setState({ scheduledAlerts, alertReconciliation: 'succeeded' });
}

/**
 * Makes the pending alerts equal to the plan. No other code schedules or cancels an alert.
 * It never rejects, since the change that prompted it is already saved: a failure is published
 * as `alertReconciliation`, which My IPOs shows with a retry.
 */
export function reconcileAlerts(context: AppContext): Promise<void> {
  return context.enqueueReconciliation(() =>
    runReconciliation(context).catch(() => context.deviceStore.setState({ alertReconciliation: 'failed' })),
  );
}

/**
 * Runs a change that can affect the alerts, and then reconciles them.
 * Its write already carries the expected alert ids, which saves reconciliation a second write.
 */
export async function runReconciledTransaction<Result>(
  context: AppContext,
  transaction: Transaction<PersonalData, Result>,
): Promise<Result> {
  const result = await context.personalStore.runTransaction((data, write) =>
    transaction(data, (nextData) => write(recordAlertIds(nextData, planPermittedAlerts(context, nextData)))),
  );
  await reconcileAlerts(context);
  return result;
}
