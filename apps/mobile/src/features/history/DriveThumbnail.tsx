import { type DriveSummary, THUMBNAIL_SIZE } from '@engine-telemetry/core/drives/driveSummary';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { Icon } from '../../ui/Icon';
import { createThemedStyles, useTheme } from '../../ui/theme';

const SIZE = 52;

// In thumbnail units.
const MARGIN = 20;
const TRACE_INSET = 22;
const TRACE_BASELINE = THUMBNAIL_SIZE - TRACE_INSET;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${THUMBNAIL_SIZE + 2 * MARGIN} ${THUMBNAIL_SIZE + 2 * MARGIN}`;

function flattenTrace(trace: DriveSummary['speedThumbnail']): DriveSummary['speedThumbnail'] {
  return trace.map(([x, y]) => [x, TRACE_INSET + (y * (TRACE_BASELINE - TRACE_INSET)) / THUMBNAIL_SIZE]);
}

/** The outline of the route, or the speed trace of a drive without one. */
export function DriveThumbnail({ summary }: { summary: DriveSummary }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasRoute = summary.routeThumbnail.length > 1;
  const points = hasRoute ? summary.routeThumbnail : flattenTrace(summary.speedThumbnail);
  const areaPoints = [[points[0]?.[0], TRACE_BASELINE], ...points, [points.at(-1)?.[0], TRACE_BASELINE]];
  return (
    <View aria-hidden style={styles.frame}>
      {points.length < 2 ? (
        <Icon icon={ChartLine} color="textMuted" />
      ) : (
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          {!hasRoute && (
            <Polygon points={areaPoints.join(' ')} fill={colors.textSecondary} fillOpacity={0.12} />
          )}
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LAYOUT.controlRadius,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
}));
