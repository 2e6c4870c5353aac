import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { ROUTE_STYLE } from '../../services/routeMap';
import { useTheme } from '../../ui/theme';

const { markerRadius, markerBorderWidth, markerHaloRadius, markerHaloOpacity } = ROUTE_STYLE;

export function RouteMarker(): ReactNode {
  const { colors } = useTheme();
  const circleProps = { cx: markerHaloRadius, cy: markerHaloRadius, fill: colors.text };
  return (
    <Svg width={2 * markerHaloRadius} height={2 * markerHaloRadius}>
      <Circle {...circleProps} r={markerHaloRadius} opacity={markerHaloOpacity} />
      <Circle {...circleProps} r={markerRadius} stroke={colors.surface} strokeWidth={markerBorderWidth} />
    </Svg>
  );
}
