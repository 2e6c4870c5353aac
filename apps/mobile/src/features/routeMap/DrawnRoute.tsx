import { getSpeedColoredLines, ROUTE_SPEED_COLORS } from '@engine-telemetry/core/chart/routeColors';
import type { Point } from '@engine-telemetry/core/chart/routeGeometry';
import { createRouteProjection, type RouteProjection } from '@engine-telemetry/core/chart/routeProjection';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { ROUTE_STYLE, type RouteMapProps } from '../../services/routeMap';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RouteMarker } from './RouteMarker';

const GRID_SPACING = 28;

type DrawnRouteProps = Pick<RouteMapProps, 'route' | 'markerCoordinate' | 'onPressCoordinate'>;

function toSubpath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function createGridPath({ width, height }: LayoutRectangle): string {
  let path = '';
  for (let x = (width / 2) % GRID_SPACING; x < width; x += GRID_SPACING) path += `M${x} 0V${height}`;
  for (let y = (height / 2) % GRID_SPACING; y < height; y += GRID_SPACING) path += `M0 ${y}H${width}`;
  return path;
}

/** One path per colour keeps a long drive to a few native views. Moving the marker does not redraw them. */
const RouteLines = memo(function RouteLines({
  route,
  projection,
  layout,
}: Pick<RouteMapProps, 'route'> & { projection: RouteProjection; layout: LayoutRectangle }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const lines = getSpeedColoredLines(route, colorScheme);
  return (
    <Svg width={layout.width} height={layout.height}>
      <Path d={createGridPath(layout)} stroke={colors.border} strokeOpacity={0.35} />
      {ROUTE_SPEED_COLORS[colorScheme].map((color) => {
        const subpaths = lines
          .filter((line) => line.color === color)
          .map(({ points }) => toSubpath(points.map(projection.toPoint)));
        if (subpaths.length === 0) return null;
        return (
          <Path
            key={color}
            d={subpaths.join('')}
            fill="none"
            stroke={color}
            strokeWidth={ROUTE_STYLE.lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
});

/** The route without map tiles. It covers its parent. */
export function DrawnRoute({ route, markerCoordinate, onPressCoordinate }: DrawnRouteProps): ReactNode {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const projection = useMemo(
    () => layout && createRouteProjection(route, { ...layout, padding: ROUTE_STYLE.padding }),
    [route, layout],
  );
  const markerPoint = markerCoordinate && projection?.toPoint(markerCoordinate);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((point) => {
      if (projection !== null) onPressCoordinate(projection.toCoordinate(point));
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.background]}
      >
        {layout && projection && <RouteLines route={route} projection={projection} layout={layout} />}
        {markerPoint && (
          <View
            style={[
              styles.marker,
              { transform: [{ translateX: markerPoint.x }, { translateY: markerPoint.y }] },
            ]}
          >
            <RouteMarker />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.surface },
  marker: { position: 'absolute', top: -ROUTE_STYLE.markerHaloRadius, left: -ROUTE_STYLE.markerHaloRadius },
}));
