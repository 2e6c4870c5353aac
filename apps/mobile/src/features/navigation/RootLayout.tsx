import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '../../ui/theme';
import { usePreference } from '../preferences/usePreference';

export function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const safetyAcknowledged = usePreference('safetyAcknowledged');
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={safetyAcknowledged}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!safetyAcknowledged}>
          <Stack.Screen name="safety" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
