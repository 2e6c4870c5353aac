import { getRouteSpeedRange, ROUTE_SPEED_COLORS } from '@engine-telemetry/core/chart/routeColors';
import type { Route } from '@engine-telemetry/core/drives/route';
import { formatChannelValue, formatChannelValueWithUnit } from '@engine-telemetry/core/telemetry/units';
import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { usePreference } from '../preferences/usePreference';

/** Sits in the top left corner, because the maps show their attribution at the bottom. */
export const SpeedLegend = memo(function SpeedLegend({ route }: { route: Route }): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const units = usePreference('units');
  const { min, max } = getRouteSpeedRange(route);
  const minText = formatChannelValue('speed', min, units);
  const maxText = formatChannelValueWithUnit('speed', max, units);
  return (
    <View
      accessible
      aria-label={`Route coloured by speed, from ${minText} to ${maxText}`}
      style={styles.legend}
    >
      <AppText variant="caption" color="textSecondary">
        {minText}
      </AppText>
      <View style={styles.scale}>
        {ROUTE_SPEED_COLORS[colorScheme].map((color) => (
          <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {maxText}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    position: 'absolute',
    top: 10,
    left: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 999,
    backgroundColor: applyOpacity(colors.surfaceRaised, 0.92),
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  swatch: { width: 9, height: 6 },
}));
