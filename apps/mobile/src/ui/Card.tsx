import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';

/** True inside a card or a sheet. */
export const OnSurfaceContext = createContext(false);

/** Returns the background colour that sets a container apart from its parent. */
export function useContainerColor(): string {
  const { colors } = useTheme();
  return use(OnSurfaceContext) ? colors.surfaceRaised : colors.surface;
}

export function Card({ style, children, ...viewProps }: ViewProps): ReactNode {
  const backgroundColor = useContainerColor();
  return (
    <View style={[styles.card, { backgroundColor }, style]} {...viewProps}>
      <OnSurfaceContext value>{children}</OnSurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: LAYOUT.cardRadius, padding: LAYOUT.cardPadding, gap: LAYOUT.gap },
});
