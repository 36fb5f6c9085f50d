import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppContext } from './useAppContext';

export function useNotificationTaps(): void {
  const { alertScheduler } = useAppContext();
  useEffect(() => alertScheduler.subscribeToTaps((route) => router.navigate(route)), [alertScheduler]);
}
