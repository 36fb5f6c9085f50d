import { createBackup } from '@/domain/backup';
import { saveAllocation } from '@/services/allocations';
import type { AppContext } from '@/services/appContext';
import { restoreBackup } from '@/services/backup';
import { processNotification } from '@/services/capture/processNotification';
import { deleteAllData } from '@/services/deleteAllData';
import { refreshPermissions } from '@/services/permissions';
import { PERSONAL_STORE } from '@/store/personalStore';
import { buildAllocation, buildPersonalData, EXAMPLE_NOTIFICATION, NOW } from '../builders';
import { createTestDevice } from '../createTestDevice';

const backup = createBackup(buildPersonalData({ allocations: [buildAllocation({ id: 'a_2' })] }), NOW);
const fields = {
  offeringId: 'o_101',
  nameText: '가나바이오',
  brokerage: '샘플증권',
  holderId: null,
  quantity: 12,
  alertLeadMinutes: [5 as const],
  memo: null,
};

const USE_CASES: {
  name: string;
  runUseCase: (context: AppContext) => Promise<unknown>;
  expectedBrokerages: string[];
}[] = [
  {
    name: 'a capture',
    runUseCase: (context) => processNotification(context, { ...EXAMPLE_NOTIFICATION, postedAt: NOW }),
    expectedBrokerages: ['KB증권', '샘플증권'],
  },
  {
    name: 'a save',
    runUseCase: (context) => saveAllocation(context, { allocationId: 'a_2', fields }),
    expectedBrokerages: ['KB증권', '샘플증권'],
  },
  {
    name: 'a restore',
    runUseCase: (context) => restoreBackup(context, backup),
    expectedBrokerages: ['샘플증권'],
  },
  { name: 'delete-all', runUseCase: deleteAllData, expectedBrokerages: [] },
];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each(USE_CASES)('when the process ends during $name', ({ runUseCase, expectedBrokerages }) => {
  /** The first write of personal data never returns, so no later code of that process runs. */
  async function interruptUseCase({ isWriteCommitted }: { isWriteCommitted: boolean }) {
    const device = createTestDevice({ allocations: [buildAllocation({ brokerage: 'KB증권' })] });
    await refreshPermissions(device.startProcess());
    const initialData = device.readStoredData();

    await new Promise<void>((reportInterruption) => {
      async function setItem(key: string, value: string) {
        if (key !== PERSONAL_STORE.key || isWriteCommitted) await device.storage.setItem(key, value);
        if (key === PERSONAL_STORE.key) await new Promise(() => reportInterruption());
      }
      runUseCase(device.startProcess({ storage: { ...device.storage, setItem } }));
    });
    return { ...device, initialData };
  }

  it('keeps the earlier data whole if the write was not committed', async () => {
    const { readStoredData, initialData } = await interruptUseCase({ isWriteCommitted: false });

    expect(readStoredData()).toEqual(initialData);
  });

  it('holds the complete change after its first write', async () => {
    const { readStoredData } = await interruptUseCase({ isWriteCommitted: true });

    expect(readStoredData().allocations.map(({ brokerage }) => brokerage)).toEqual(expectedBrokerages);
  });

  it('reconciles the alerts on the next launch', async () => {
    const { startProcess, alertScheduler } = await interruptUseCase({ isWriteCommitted: true });

    await refreshPermissions(startProcess());

    const alertedBrokerages = alertScheduler.listAlerts().map(({ body }) => body.split(' · ')[0]);
    expect(new Set(alertedBrokerages)).toEqual(new Set(expectedBrokerages));
  });
});
