import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getCatalogueQueryOptions, syncCatalogue } from '@/services/syncCatalogue';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

/** Returns a function that syncs the catalogue and shows a toast on failure. */
export function useSyncCatalogue(): () => Promise<'synced' | 'throttled' | 'failed'> {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  return () =>
    syncCatalogue(context).catch(() => {
      showToast({ tone: 'danger', message: t('sync.failed') });
      return 'failed';
    });
}

export function useSyncStatus(): { syncedAt: string | null; hasFailed: boolean } {
  const context = useAppContext();
  const syncedAt = useStore(context.catalogueStore.state, ({ data }) => data.catalogueSyncedAt);
  const { isError } = useQuery({ ...getCatalogueQueryOptions(context), enabled: false });
  return { syncedAt, hasFailed: isError };
}
