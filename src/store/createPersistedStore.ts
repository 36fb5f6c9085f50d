import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { serializeEnvelope } from './serializeEnvelope';

// Android's AsyncStorage writes a value above 2 MiB without an error, but cannot read it back.
export const MAX_VALUE_BYTES = 2_000_000;

export class StorageLimitError extends Error {}
export class StorageWriteError extends Error {}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface StoreDefinition<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
  initialData: Data;
  /** A cache can be fetched again, so an unreadable value is treated as absent. */
  isCache: boolean;
}

export interface StoreState<Data> {
  status: 'loading' | 'ready' | 'unreadable' | 'newerVersion';
  data: Data;
}

export type Transaction<Data, Result> = (
  data: Data,
  write: (nextData: Data) => Promise<void>,
) => Promise<Result>;

/** Operations wait for hydration and run one at a time. `state` changes only after a write has succeeded. */
export interface PersistedStore<Data> {
  state: StoreApi<StoreState<Data>>;
  /** Loads the stored value unless it is already loaded. The outcome is in `status`; it never rejects. */
  hydrate: () => Promise<void>;
  /** Like `read` and `update`, rejects while the stored value is unreadable. */
  runTransaction: <Result>(transaction: Transaction<Data, Result>) => Promise<Result>;
  read: () => Promise<Data>;
  /** Writes nothing when `getNextData` returns its argument. */
  update: (getNextData: (data: Data) => Data) => Promise<void>;
  /** Replaces the stored value even when it is unreadable. */
  overwrite: (data: Data) => Promise<void>;
  /** Serializes the current data ahead of time, so that the next write serializes only what changed. */
  prepareWrite: () => void;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

async function loadState<Data>(
  storage: KeyValueStorage,
  { key, version, schema, initialData }: StoreDefinition<Data>,
): Promise<StoreState<Data>> {
  try {
    const storedText = await storage.getItem(key);
    if (storedText === null) return { status: 'ready', data: initialData };
    const envelope = envelopeSchema.parse(JSON.parse(storedText));
    if (envelope.version > version) return { status: 'newerVersion', data: initialData };
    return { status: 'ready', data: schema.parse(envelope.data) };
  } catch {
    return { status: 'unreadable', data: initialData };
  }
}

export function createPersistedStore<Data extends object>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Data>,
): PersistedStore<Data> {
  const { key, version, initialData, isCache } = definition;
  const state = createStore<StoreState<Data>>(() => ({ status: 'loading', data: initialData }));
  const enqueue = createTaskQueue();

  async function hydrate(): Promise<void> {
    if (state.getState().status === 'ready') return;
    const { status, data } = await loadState(storage, definition);
    state.setState({ status: isCache ? 'ready' : status, data });
  }

  async function write(data: Data): Promise<void> {
    const { text, byteCount } = serializeEnvelope(version, data);
    if (byteCount > MAX_VALUE_BYTES) {
      throw new StorageLimitError(`${key} would be ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
    }
    await storage.setItem(key, text).catch((cause: unknown) => {
      throw new StorageWriteError(`${key} could not be written`, { cause });
    });
    state.setState({ status: 'ready', data });
  }

  function runTransaction<Result>(transaction: Transaction<Data, Result>): Promise<Result> {
    return enqueue(async () => {
      await hydrate();
      const { status, data } = state.getState();
      if (status !== 'ready') throw new Error(`${key} cannot be used: status is ${status}`);
      return transaction(data, write);
    });
  }

  return {
    state,
    runTransaction,
    hydrate: () => enqueue(hydrate),
    read: () => runTransaction((data) => Promise.resolve(data)),
    update: (getNextData) =>
      runTransaction(async (data) => {
        const nextData = getNextData(data);
        if (nextData !== data) await write(nextData);
      }),
    overwrite: (data) => enqueue(() => write(data)),
    prepareWrite: () => void serializeEnvelope(version, state.getState().data),
  };
}
