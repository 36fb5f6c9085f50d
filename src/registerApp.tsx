import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { AppProviders } from '@/components/layout/AppProviders';
import { createAppContext, type AppContext, type AppDependencies } from '@/services/appContext';
import { registerHeadlessTasks } from '@/services/registerHeadlessTasks';

const routeContext = require.context('./app');

/** `Wrapper` lets an entry file render its own controls around the app. */
export function registerApp(
  dependencies: AppDependencies,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): AppContext {
  const context = createAppContext(dependencies);
  registerHeadlessTasks(context);

  // RootLayout hides it.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <Wrapper>
        <AppProviders context={context}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      </Wrapper>
    );
  });
  return context;
}
