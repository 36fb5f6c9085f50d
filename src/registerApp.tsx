import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/components/layout/AppProviders';
import { createAppContext, type AppContext, type AppDependencies } from '@/services/appContext';
import { registerHeadlessTasks } from '@/services/registerHeadlessTasks';

const routeContext = require.context('./app');

export function registerApp(dependencies: AppDependencies): AppContext {
  const context = createAppContext(dependencies);
  registerHeadlessTasks(context);

  // RootLayout hides it.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders context={context}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  });
  return context;
}
