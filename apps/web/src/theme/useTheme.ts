import { THEMES, type Theme } from '@engine-telemetry/core/theme/tokens';
import { useSyncExternalStore } from 'react';

import { usePreferences } from '../preferences/usePreferences';

const lightSchemeQuery = matchMedia('(prefers-color-scheme: light)');

export function getTheme(): Theme {
  const { appearance } = usePreferences.getState();
  const systemScheme = lightSchemeQuery.matches ? 'light' : 'dark';
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}

export function subscribeToTheme(listener: () => void): () => void {
  const unsubscribeFromPreferences = usePreferences.subscribe(listener);
  lightSchemeQuery.addEventListener('change', listener);
  return () => {
    unsubscribeFromPreferences();
    lightSchemeQuery.removeEventListener('change', listener);
  };
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToTheme, getTheme);
}
