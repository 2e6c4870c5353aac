import { getSlotColor } from '@engine-telemetry/core/chart/pullComparison';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { MAX_CHART_FONT_SCALE } from '../chart/chartMetrics';

/** The number and line colour of a compared pull, or an empty circle when `slotIndex` is null. */
export function SlotBadge({ slotIndex }: { slotIndex: number | null }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  if (slotIndex === null) return <View style={[styles.badge, styles.emptyBadge]} />;
  return (
    <View style={[styles.badge, { backgroundColor: getSlotColor(slotIndex, theme) }]}>
      <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
        {slotIndex + 1}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  emptyBadge: { borderWidth: 1.5, borderColor: colors.textMuted },
}));
