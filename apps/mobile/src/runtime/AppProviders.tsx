import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AlertBanner } from '../features/alerts/AlertBanner';
import { AppearanceProvider } from '../features/preferences/AppearanceProvider';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { BannerContext } from '../ui/BannerContext';
import { ToastProvider } from '../ui/Toast';
import type { AppRuntime } from './appRuntime';
import { createQueryClient } from './queryClient';
import { RuntimeContext } from './RuntimeContext';

interface AppProvidersProps {
  services: Services;
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ services, runtime, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(runtime.database));
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppearanceProvider>
                <BannerContext value={<AlertBanner />}>
                  <ToastProvider>{children}</ToastProvider>
                </BannerContext>
              </AppearanceProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
