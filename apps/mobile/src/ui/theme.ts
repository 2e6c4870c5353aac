import { THEMES, type Theme } from '@engine-telemetry/core/theme/tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the styles of the current theme. `createStyles` runs once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(THEMES.dark)),
    light: StyleSheet.create(createStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
