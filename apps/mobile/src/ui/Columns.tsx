import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnCount } from './useColumnCount';

/** Places its children in rows of two where they fit, and otherwise one below the other. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const width = `${100 / useColumnCount()}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -LAYOUT.gap / 2 },
  cell: { gap: LAYOUT.gap, padding: LAYOUT.gap / 2 },
});
