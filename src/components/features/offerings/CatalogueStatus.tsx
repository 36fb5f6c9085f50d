import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSyncCatalogue, useSyncStatus } from '@/hooks/useCatalogueSync';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeviceState } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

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

/** On Android, ScrollView passes its content and style to the refresh control as props. */
export function CatalogueRefreshControl(scrollViewProps: Partial<RefreshControlProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const syncCatalogue = useSyncCatalogue();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await syncCatalogue();
    setIsRefreshing(false);
    if (result === 'throttled') showToast({ tone: 'success', message: t('sync.throttled') });
  }

  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
