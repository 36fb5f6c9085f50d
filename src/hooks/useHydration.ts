import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { StoreState } from '@/store/createPersistedStore';
import { useAppContext } from './useAppContext';

/** Loads the stores. Returns `loading` until all have settled, and then the personal store's status. */
export function useHydration(): StoreState<unknown>['status'] {
  const { personalStore, catalogueStore, detailStore } = useAppContext();
  const personalStatus = useStore(personalStore.state, ({ status }) => status);
  const catalogueStatus = useStore(catalogueStore.state, ({ status }) => status);
  const detailStatus = useStore(detailStore.state, ({ status }) => status);

  useEffect(() => {
    for (const store of [personalStore, catalogueStore, detailStore]) void store.hydrate();
  }, [personalStore, catalogueStore, detailStore]);

  return catalogueStatus === 'loading' || detailStatus === 'loading' ? 'loading' : personalStatus;
}
