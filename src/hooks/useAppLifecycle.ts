import { useEffect, useEffectEvent } from 'react';
import { subscribeToForeground } from '@/lib/subscribeToForeground';
import { refreshPermissions } from '@/services/permissions';
import { useAppContext } from './useAppContext';
import { useSyncCatalogue } from './useCatalogueSync';

/** Refreshes the permissions, alerts and catalogue on launch, on foreground and on reconnection. */
export function useAppLifecycle(): void {
  const context = useAppContext();
  const { networkMonitor, deviceStore } = context;
  const syncCatalogue = useSyncCatalogue();

  const refreshApp = useEffectEvent(() => {
    void refreshPermissions(context);
    void syncCatalogue();
  });

  useEffect(() => {
    refreshApp();
    return subscribeToForeground(() => refreshApp());
  }, []);

  useEffect(
    () =>
      networkMonitor.subscribeToConnectivity((isOnline) => {
        const isReconnection = isOnline && !deviceStore.getState().isOnline;
        deviceStore.setState({ isOnline });
        if (isReconnection) refreshApp();
      }),
    [networkMonitor, deviceStore],
  );
}
