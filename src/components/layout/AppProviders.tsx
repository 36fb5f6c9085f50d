import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { resolveLanguage } from '@/domain/settings';
import { AppReactContext } from '@/hooks/useAppContext';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { I18N_INSTANCES } from '@/i18n';
import { subscribeToForeground } from '@/lib/subscribeToForeground';
import type { AppContext } from '@/services/appContext';

/** Sits above the router, so that the error boundary also has the theme and the language. */
export function AppProviders({ context, children }: { context: AppContext; children: ReactNode }): ReactNode {
  const theme = useStore(context.personalStore.state, ({ data }) => data.settings.theme);
  const language = useStore(context.personalStore.state, ({ data }) => data.settings.language);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguageCode = useSyncExternalStore(subscribeToForeground, context.getSystemLanguageCode);

  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={context.queryClient}>
        <I18nextProvider i18n={I18N_INSTANCES[resolveLanguage(language, systemLanguageCode)]}>
          <ColorSchemeContext value={theme === 'system' ? systemColorScheme : theme}>
            <GestureHandlerRootView>
              <ThemeScope className="flex-1">{children}</ThemeScope>
            </GestureHandlerRootView>
          </ColorSchemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}
