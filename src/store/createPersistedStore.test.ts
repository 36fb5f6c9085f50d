import * as z from 'zod';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import {
  createPersistedStore,
  MAX_VALUE_BYTES,
  StorageLimitError,
  StorageWriteError,
} from './createPersistedStore';

function createListStore(storedText: string, isCache = false) {
  const storage = createFakeStorage();
  storage.values.set('list', storedText);
  const store = createPersistedStore(storage, {
    key: 'list',
    version: 1,
    schema: z.object({ items: z.array(z.object({ id: z.string() })) }),
    initialData: { items: [] },
    isCache,
  });
  return { storage, store };
}

const VALID_TEXT = '{"version":1,"data":{"items":[{"id":"stored"}]}}';

it('applies overlapping updates in order, after hydration', async () => {
  const { store } = createListStore(VALID_TEXT);

  await Promise.all(
    ['first', 'second'].map((id) => store.update(({ items }) => ({ items: [...items, { id }] }))),
  );

  expect(await store.read()).toEqual({ items: [{ id: 'stored' }, { id: 'first' }, { id: 'second' }] });
});

it.each([
  '',
  'null',
  VALID_TEXT.slice(0, -5),
  '{"version":1,"data":{"items":[7]}}',
  '{"version":2,"data":{"items":[]}}',
])('refuses to update over the stored text %j', async (storedText) => {
  const { store, storage } = createListStore(storedText);

  await expect(store.update(() => ({ items: [{ id: 'new' }] }))).rejects.toThrow('list cannot be used');

  expect(storage.values.get('list')).toBe(storedText);
});

it('starts an unreadable cache from its initial data', async () => {
  const { store } = createListStore('{', true);

  expect(await store.read()).toEqual({ items: [] });
});

it('keeps its state when a write fails', async () => {
  const { store, storage } = createListStore(VALID_TEXT);
  storage.remainingWriteCount = 0;

  await expect(store.update(() => ({ items: [{ id: 'new' }] }))).rejects.toThrow(StorageWriteError);

  expect(await store.read()).toEqual({ items: [{ id: 'stored' }] });
});

it('refuses a value whose UTF-8 size Android could not read back', async () => {
  const { store } = createListStore(VALID_TEXT);

  await expect(store.update(() => ({ items: [{ id: '가'.repeat(MAX_VALUE_BYTES / 2) }] }))).rejects.toThrow(
    StorageLimitError,
  );
});
