import { AppState } from 'react-native';

import type { AppLifecycle } from '../../services/appLifecycle';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    isVisible: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
