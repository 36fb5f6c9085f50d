import { createHash, randomBytes } from 'node:crypto';
import type { Offering } from '@/domain/offering';
import type { PersonalData } from '@/domain/personalData';
import { createCatalogueApi } from '@/lib/api/catalogueApi';
import { createAppContext, type AppDependencies } from '@/services/appContext';
import { registerHeadlessTasks } from '@/services/registerHeadlessTasks';
import { CATALOGUE_STORE } from '@/store/catalogueStore';
import type { StoreDefinition } from '@/store/createPersistedStore';
import { PERSONAL_STORE } from '@/store/personalStore';
import { createFakeCaptureSource } from '../dev/fakeCaptureSource';
import { buildOffering } from './buildOffering';
import { buildPersonalData } from './builders';
import { createFakeAlertScheduler } from './fakes/fakeAlertScheduler';
import { createFakeBackgroundScheduler } from './fakes/fakeBackgroundScheduler';
import { createFakeFileGateway } from './fakes/fakeFileGateway';
import { createFakeNetworkMonitor } from './fakes/fakeNetworkMonitor';
import { createFakeServer } from './fakes/fakeServer';
import { createFakeStorage, type FakeStorage } from './fakes/fakeStorage';

export interface TestDeviceOptions extends Partial<PersonalData> {
  /** The server's catalogue, which the device has also cached unless `isFreshInstall` is set. */
  offerings?: Offering[];
  isFreshInstall?: boolean;
}

function seedStore<Data>(storage: FakeStorage, { key, version }: StoreDefinition<Data>, data: Data) {
  storage.values.set(key, JSON.stringify({ version, data }));
}

/** Creates the fakes of one phone. They outlive an app process, so calling `startProcess` again is a restart. */
export function createTestDevice({
  offerings = [buildOffering()],
  isFreshInstall,
  ...records
}: TestDeviceOptions = {}) {
  const server = createFakeServer(offerings);
  const fakes = {
    alertScheduler: createFakeAlertScheduler(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    captureSource: createFakeCaptureSource(),
    fileGateway: createFakeFileGateway(),
    networkMonitor: createFakeNetworkMonitor(),
    storage: createFakeStorage(),
  };

  if (!isFreshInstall) {
    seedStore(fakes.storage, PERSONAL_STORE, buildPersonalData(records));
    seedStore(fakes.storage, CATALOGUE_STORE, {
      offerings,
      catalogueId: server.catalogueId,
      catalogueSyncedAt: '2026-09-01T01:30:00.000Z',
    });
  }

  function startProcess(overrides: Partial<AppDependencies> = {}) {
    const context = createAppContext({
      ...fakes,
      catalogueApi: createCatalogueApi('https://api.gongmo-bell.test', server.adapter),
      cryptoProvider: {
        generateId: () => randomBytes(9).toString('base64url'),
        hashText: async (text) => createHash('sha256').update(text).digest('hex'),
      },
      getSystemLanguageCode: () => 'en',
      ...overrides,
    });
    registerHeadlessTasks(context);
    return context;
  }

  /** Returns the personal data as it is in storage, which is what a restart would load. */
  function readStoredData(): PersonalData {
    return PERSONAL_STORE.schema.parse(JSON.parse(fakes.storage.values.get(PERSONAL_STORE.key) ?? '{}').data);
  }

  return { ...fakes, server, startProcess, readStoredData };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
