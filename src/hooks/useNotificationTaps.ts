import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppContext } from './useAppContext';

/**
 * Opens a tapped notification's route from the tabs, so that no form stays hidden beneath it.
 * A form with unsaved changes asks first, and the route then waits until that form is closed.
 */
export function useNotificationTaps(): void {
  const { alertScheduler } = useAppContext();
  const segments: string[] = useSegments();
  const isOnTabs = segments.includes('(tabs)');
  const pendingRouteRef = useRef<string | null>(null);

  useEffect(
    () =>
      alertScheduler.subscribeToTaps((route) => {
        if (!router.canDismiss()) return router.navigate(route);
        pendingRouteRef.current = route;
        router.dismissAll();
      }),
    [alertScheduler],
  );

  useEffect(() => {
    if (!isOnTabs || pendingRouteRef.current === null) return;
    router.navigate(pendingRouteRef.current);
    pendingRouteRef.current = null;
  }, [isOnTabs]);
}
