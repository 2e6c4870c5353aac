/**
 * A hidden screen must not follow live data. Android queues every React commit of a backgrounded app and applies
 * them all on its return, and iOS terminates a background app that uses too much CPU.
 */
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../services/eventChannel';
import { useServices } from '../services/ServicesContext';

/** True while the app is visible and the calling screen is focused. Outside a navigator only the app counts. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const navigation = use(NavigationContext);

  const subscribeToVisibility = useCallback(
    (listener: () => void) => {
      const cleanups = [
        appLifecycle.subscribeToForeground(listener),
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => cleanups.forEach((runCleanup) => runCleanup?.());
    },
    [appLifecycle, navigation],
  );

  return useSyncExternalStore(
    subscribeToVisibility,
    () => appLifecycle.isVisible() && (navigation?.isFocused() ?? true),
  );
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like zustand's `useStore`, but a change of `store` causes no render while the screen is hidden. */
export function useStoreWhileVisible<State, Value>(
  store: { getState: () => State; subscribe: (listener: () => void) => Unsubscribe },
  selectValue: (state: State) => Value,
): Value {
  const subscribeToStore = useIsScreenVisible() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribeToStore, () => selectValue(store.getState()));
}
