import type { KeyValueStorage } from '@/store/createPersistedStore';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of every successful write, in order. */
  writtenKeys: string[];
  /** The number of further writes that succeed. Later ones reject and store nothing. */
  remainingWriteCount: number;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    writtenKeys: [],
    remainingWriteCount: Infinity,
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.remainingWriteCount === 0) throw new Error(`setItem(${key}) failed: the disk is full`);
      storage.remainingWriteCount -= 1;
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
  };
  return storage;
}
