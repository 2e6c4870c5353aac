import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { createThemedStyles } from './theme';

/** A card that draws a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separatedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0, gap: 0 },
  separatedRow: { borderTopWidth: 1, borderTopColor: applyOpacity(colors.border, 0.6) },
}));
