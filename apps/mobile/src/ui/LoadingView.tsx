import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from './theme';

export function LoadingView({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="textSecondary">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
