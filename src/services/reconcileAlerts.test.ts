import fc from 'fast-check';
import { planAlerts } from '@/domain/planAlerts';
import { LEAD_MINUTE_OPTIONS } from '@/domain/settings';
import { PERSONAL_STORE } from '@/store/personalStore';
import { buildOffering } from '../../test/buildOffering';
import { buildAllocation, NOW } from '../../test/builders';
import { createTestDevice, type TestDevice } from '../../test/createTestDevice';
import { deleteAllocation, saveAllocation } from './allocations';
import type { AppContext } from './appContext';
import { toggleFavorite } from './favorites';
import { refreshPermissions } from './permissions';
import { reconcileAlerts } from './reconcileAlerts';
import { updateSettings } from './settings';
import { syncCatalogue } from './syncCatalogue';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function createDeviceWithAlerts() {
  const device = createTestDevice({ allocations: [buildAllocation()] });
  const context = device.startProcess();
  await reconcileAlerts(context);
  return { ...device, context };
}

it("records the scheduled alerts' ids on the allocation", async () => {
  const { alertScheduler, readStoredData } = await createDeviceWithAlerts();

  expect(readStoredData().allocations[0]?.scheduledAlertIds).toEqual(
    alertScheduler.listAlerts().map(({ id }) => id),
  );
});

it('does not schedule an unchanged alert again', async () => {
  const { alertScheduler, context } = await createDeviceWithAlerts();
  const scheduleAlert = jest.spyOn(alertScheduler, 'scheduleAlert');

  await reconcileAlerts(context);

  expect(scheduleAlert).not.toHaveBeenCalled();
});

it.each([PERSONAL_STORE.key, 'gongmo-bell/catalogue'])(
  'keeps the pending alerts while %s is unreadable',
  async (key) => {
    const { alertScheduler, storage, startProcess } = await createDeviceWithAlerts();
    storage.values.set(key, '{');

    await reconcileAlerts(startProcess());

    expect(alertScheduler.listAlerts()).toHaveLength(3);
  },
);

type Operation = (device: TestDevice, context: AppContext) => Promise<unknown>;

const OFFERING_IDS = ['o_1', 'o_2', 'o_3'];
const offeringIdArbitrary = fc.constantFrom(...OFFERING_IDS);
const allocationIdArbitrary = fc.nat(24).map((index) => `a_${index}`);

const saveOperation = fc
  .tuple(allocationIdArbitrary, offeringIdArbitrary, fc.subarray([...LEAD_MINUTE_OPTIONS]))
  .map(([allocationId, offeringId, alertLeadMinutes]): Operation => (_device, context) => {
    const fields = {
      offeringId,
      alertLeadMinutes,
      nameText: offeringId,
      brokerage: 'KB증권',
      holderId: null,
      quantity: 1,
      memo: null,
    };
    return saveAllocation(context, { allocationId, fields, duplicateResolution: 'add' });
  });

const syncOperation = fc
  .record({
    id: offeringIdArbitrary,
    status: fc.constantFrom('active' as const, 'withdrawn' as const),
    subEnd: fc.constantFrom('2026-09-01', '2026-09-03'),
    listingDate: fc.constantFrom(null, '2026-09-03', '2026-09-20'),
    listingTime: fc.constantFrom('09:00', '10:00'),
  })
  .map((changes): Operation => ({ server }, context) => {
    jest.setSystemTime(Date.now() + 6 * 3_600_000);
    server.offerings = [buildOffering({ ...changes, updatedAt: new Date().toISOString() })];
    return syncCatalogue(context);
  });

const permissionOperation = fc
  .constantFrom('granted' as const, 'denied' as const)
  .map((status): Operation => ({ alertScheduler }, context) => {
    alertScheduler.permissionStatus = status;
    return refreshPermissions(context);
  });

const operationArbitrary = fc.oneof(
  saveOperation,
  syncOperation,
  permissionOperation,
  allocationIdArbitrary.map(
    (id): Operation =>
      (_device, context) =>
        deleteAllocation(context, id),
  ),
  offeringIdArbitrary.map(
    (id): Operation =>
      (_device, context) =>
        toggleFavorite(context, id),
  ),
  fc.boolean().map(
    (subscriptionReminders): Operation =>
      (_device, context) =>
        updateSettings(context, { subscriptionReminders }),
  ),
);

function summarizeAlerts(alerts: { id: string; fireAt: Date }[]) {
  return alerts.map(({ id, fireAt }) => `${id} ${fireAt.toISOString()}`).sort();
}

it('keeps the scheduled alerts equal to the plan after any edits, syncs and permission changes', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
    async (operations) => {
      jest.setSystemTime(NOW);
      // 22 allocations need 66 alerts, so the sequences cross the limit of 64 in both directions.
      const device = createTestDevice({
        offerings: OFFERING_IDS.map((id) => buildOffering({ id })),
        allocations: Array.from({ length: 22 }, (_, index) =>
          buildAllocation({
            id: `a_${index}`,
            offeringId: OFFERING_IDS[index % 3],
            brokerage: `증권사 ${index}`,
          }),
        ),
      });
      const context = device.startProcess();

      for (const runOperation of operations) {
        await runOperation(device, context);

        const { offerings } = await context.catalogueStore.read();
        const isPermitted = device.alertScheduler.permissionStatus === 'granted';
        const expectedAlerts = isPermitted ? planAlerts(device.readStoredData(), offerings, new Date()) : [];
        expect(summarizeAlerts(device.alertScheduler.listAlerts())).toEqual(summarizeAlerts(expectedAlerts));
      }
    },
  );

  await fc.assert(property, { seed: 20260902, numRuns: 150 });
});
