import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Refetches a query of the focused screen when that screen, the app or the network comes back. */
export function useRefetchOnReturn(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  const { appLifecycle, networkMonitor } = useServices();
  useFocusEffect(
    useCallback(() => {
      function handleAvailability(isAvailable: boolean): void {
        // Without cancelRefetch, a request in progress is reused.
        if (isAvailable) void refetch({ cancelRefetch: false });
      }

      handleAvailability(true);
      const unsubscribeFromForeground = appLifecycle.subscribeToForeground(handleAvailability);
      const unsubscribeFromNetwork = networkMonitor.subscribeToNetwork(handleAvailability);
      return () => {
        unsubscribeFromForeground();
        unsubscribeFromNetwork();
      };
    }, [appLifecycle, networkMonitor, refetch]),
  );
}
