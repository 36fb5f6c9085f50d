import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

export function MainLayout(): ReactNode {
  useNotificationTaps();
  return <Stack screenOptions={{ headerShown: false }} />;
}
