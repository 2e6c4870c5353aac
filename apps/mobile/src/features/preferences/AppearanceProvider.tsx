import { THEMES } from '@engine-telemetry/core/theme/tokens';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { ThemeContext } from '../../ui/theme';
import { usePreference } from './usePreference';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const appearance = usePreference('appearance');
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[appearance === 'system' ? systemColorScheme : appearance];

  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  // The root view shows through during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
