import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';
import { getSignalLevel } from './signalStrength';

const BAR_HEIGHTS = [6, 10, 14, 18];

export function SignalBars({ rssiDbm }: { rssiDbm: number }): ReactNode {
  const styles = useStyles();
  const { barCount } = getSignalLevel(rssiDbm);
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={height} style={[styles.bar, { height }, index < barCount && styles.filledBar]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.text },
}));
