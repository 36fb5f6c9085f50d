import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSyncCatalogue, useSyncStatus } from '@/hooks/useCatalogueSync';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState } from '@/hooks/useStores';

export function StaleCatalogueBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { syncedAt, hasFailed } = useSyncStatus();
  const isOnline = useDeviceState((state) => state.isOnline);

  if (syncedAt === null || (isOnline && !hasFailed)) return null;
  return (
    <Banner
      icon={isOnline ? CloudOff : WifiOff}
      message={t('sync.lastUpdated', { time: formatInstant(syncedAt) })}
    />
  );
}

/** Shown when the first sync has failed, so there is no cache. */
export function CatalogueUnavailable(): ReactNode {
  const { t } = useTranslation();
  const syncCatalogue = useSyncCatalogue();
  const isOnline = useDeviceState((state) => state.isOnline);
  return (
    <EmptyState
      icon={isOnline ? CloudOff : WifiOff}
      title={t(isOnline ? 'sync.unavailableTitle' : 'sync.offlineTitle')}
      description={t(isOnline ? 'sync.unavailableDescription' : 'sync.offlineDescription')}
      action={{ label: t('actions.retry'), onPress: syncCatalogue }}
    />
  );
}
