import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { StoreState } from '@/store/createPersistedStore';
import { useAppContext } from './useAppContext';

// After the first screen has rendered, and before a user can have filled in a form.
const WRITE_PREPARATION_DELAY_MS = 1_500;

/** Loads the stores. Returns `loading` until all have loaded, and then the personal store's status. */
export function useHydration(): StoreState<unknown>['status'] {
  const { personalStore, catalogueStore, detailStore } = useAppContext();
  const personalStatus = useStore(personalStore.state, ({ status }) => status);
  const catalogueStatus = useStore(catalogueStore.state, ({ status }) => status);
  const detailStatus = useStore(detailStore.state, ({ status }) => status);

  useEffect(() => {
    for (const store of [personalStore, catalogueStore, detailStore]) void store.hydrate();
  }, [personalStore, catalogueStore, detailStore]);

  useEffect(() => {
    if (personalStatus !== 'ready') return;
    const timer = setTimeout(personalStore.prepareWrite, WRITE_PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [personalStore, personalStatus]);

  return catalogueStatus === 'loading' || detailStatus === 'loading' ? 'loading' : personalStatus;
}
