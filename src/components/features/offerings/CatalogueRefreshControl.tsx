import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSyncCatalogue } from '@/hooks/useCatalogueSync';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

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
