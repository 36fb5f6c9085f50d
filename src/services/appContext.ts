import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { PersonalData } from '@/domain/personalData';
import type { CatalogueApi } from '@/lib/api/catalogueApi';
import { createTaskQueue, type TaskQueue } from '@/lib/createTaskQueue';
import { CATALOGUE_STORE, type Catalogue } from '@/store/catalogueStore';
import {
  createPersistedStore,
  type KeyValueStorage,
  type PersistedStore,
} from '@/store/createPersistedStore';
import { DETAIL_STORE, type DetailCache } from '@/store/detailStore';
import { createDeviceStore, type DeviceState } from '@/store/deviceStore';
import { PERSONAL_STORE } from '@/store/personalStore';
import type { AlertScheduler } from './interfaces/AlertScheduler';
import type { BackgroundScheduler } from './interfaces/BackgroundScheduler';
import type { CaptureSource } from './interfaces/CaptureSource';
import type { CryptoProvider } from './interfaces/CryptoProvider';
import type { FileGateway } from './interfaces/FileGateway';
import type { NetworkMonitor } from './interfaces/NetworkMonitor';

/** Everything that an entry file hands to the app. */
export interface AppDependencies {
  alertScheduler: AlertScheduler;
  backgroundScheduler: BackgroundScheduler;
  /** Null on iOS, which has no notification access. */
  captureSource: CaptureSource | null;
  catalogueApi: CatalogueApi;
  cryptoProvider: CryptoProvider;
  fileGateway: FileGateway;
  networkMonitor: NetworkMonitor;
  storage: KeyValueStorage;
  getSystemLanguageCode: () => string | null;
}

/** The state of one app process. Every service takes it as its first parameter. */
export interface AppContext extends AppDependencies {
  personalStore: PersistedStore<PersonalData>;
  catalogueStore: PersistedStore<Catalogue>;
  detailStore: PersistedStore<DetailCache>;
  deviceStore: StoreApi<DeviceState>;
  queryClient: QueryClient;
  enqueueReconciliation: TaskQueue;
}

export function createAppContext(dependencies: AppDependencies): AppContext {
  return {
    ...dependencies,
    personalStore: createPersistedStore(dependencies.storage, PERSONAL_STORE),
    catalogueStore: createPersistedStore(dependencies.storage, CATALOGUE_STORE),
    detailStore: createPersistedStore(dependencies.storage, DETAIL_STORE),
    deviceStore: createDeviceStore(),
    // The API client retries within its timeout, and an offline request must fail instead of pausing.
    queryClient: new QueryClient({
      defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } },
    }),
    enqueueReconciliation: createTaskQueue(),
  };
}
