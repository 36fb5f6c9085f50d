import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { RecoveryScreen } from '@/components/features/errors/RecoveryScreen';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useHydration } from '@/hooks/useHydration';
import { usePersonalData } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES } from '@/lib/theme';
import boldFont from '../../../assets/fonts/Pretendard-Bold.otf';
import regularFont from '../../../assets/fonts/Pretendard-Regular.otf';
import semiboldFont from '../../../assets/fonts/Pretendard-SemiBold.otf';
import { ToastProvider } from './ToastProvider';

const FONT_ASSETS = {
  [FONT_FAMILIES.normal]: regularFont,
  [FONT_FAMILIES.semibold]: semiboldFont,
  [FONT_FAMILIES.bold]: boldFont,
};

/** Until the disclaimer is accepted, Onboarding is the only route that exists. */
function GuardedStack(): ReactNode {
  const hasAcceptedDisclaimer = usePersonalData(({ settings }) => settings.disclaimerAcceptedAt !== null);
  useAppLifecycle();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasAcceptedDisclaimer}>
        <Stack.Screen name="(main)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!hasAcceptedDisclaimer}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const theme = usePersonalData(({ settings }) => settings.theme);
  const storeStatus = useHydration();
  const isLoaded = storeStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  // System menus, pickers and the share sheet follow the chosen theme too.
  useEffect(() => nativeColorScheme.set(theme), [theme]);

  // The splash screen stays until the stored theme is known, so the wrong one never flashes.
  useEffect(() => {
    if (!isLoaded) return;
    void setBackgroundColorAsync(colors.background);
    SplashScreen.hide();
  }, [isLoaded, colors.background]);

  if (!isLoaded) return null;

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        {storeStatus === 'ready' ? <GuardedStack /> : <RecoveryScreen cause={storeStatus} />}
      </ToastProvider>
    </ThemeProvider>
  );
}
