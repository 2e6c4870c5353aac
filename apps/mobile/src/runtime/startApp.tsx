import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, useEffect, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import type { Services } from '../services/services';
import { FONT_ASSETS } from '../ui/fonts';
import { AppProviders } from './AppProviders';
import { AppRoutes } from './AppRoutes';
import { createAppRuntime, type AppRuntime } from './appRuntime';
import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState =
  { status: 'loading' } | { status: 'ready'; runtime: AppRuntime } | { status: 'failed'; error: unknown };

/**
 * Starts the runtime at once, because a background launch may mount no screen, and registers the root component.
 * `RoutesWrapper` is rendered around the routes, below the providers.
 */
export function startApp(
  services: Services,
  RoutesWrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const startupStore = createStore<StartupState>(() => ({ status: 'loading' }));

  async function startRuntime(): Promise<void> {
    startupStore.setState({ status: 'loading' }, true);
    try {
      startupStore.setState({ status: 'ready', runtime: await createAppRuntime(services) }, true);
    } catch (error) {
      services.reportError('startRuntime', error);
      startupStore.setState({ status: 'failed', error }, true);
    }
  }

  function App(): ReactNode {
    const startup = useStore(startupStore);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isLoading = startup.status === 'loading' || (!areFontsLoaded && fontError === null);

    useEffect(() => {
      if (!isLoading) SplashScreen.hide();
    }, [isLoading]);

    if (isLoading) return null;
    if (startup.status === 'failed') {
      return <StartupErrorScreen error={startup.error} onRetry={() => void startRuntime()} />;
    }
    return (
      <AppProviders services={services} runtime={startup.runtime}>
        <RoutesWrapper>
          <AppRoutes />
        </RoutesWrapper>
      </AppProviders>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  void startRuntime();
  registerRootComponent(App);
}
