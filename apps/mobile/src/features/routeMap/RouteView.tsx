import { findNearestRouteSample } from '@engine-telemetry/core/chart/routeHitTest';
import type { Coordinate, Route } from '@engine-telemetry/core/drives/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawnRoute } from './DrawnRoute';
import { formatCoordinate } from './formatCoordinate';
import { GuardedMap } from './GuardedMap';

export interface RouteViewProps {
  route: Route;
  /** The position at the chart's cursor. */
  markerCoordinate: Coordinate | null;
  /** Selects the lap where the route overlaps itself. */
  cursorSampleIndex: number;
  onSelectSample: (sampleIndex: number) => void;
  isMapAvailable: boolean;
  onLoadError: () => void;
}

/** Fills its parent with the map, or with the drawn route when the map is not available. */
export function RouteView({
  route,
  markerCoordinate,
  cursorSampleIndex,
  onSelectSample,
  isMapAvailable,
  onLoadError,
  canPanAndZoom,
}: RouteViewProps & { canPanAndZoom: boolean }): ReactNode {
  function selectNearestSample(coordinate: Coordinate): void {
    const sample = findNearestRouteSample(route, coordinate, cursorSampleIndex);
    if (sample !== null) onSelectSample(sample.sampleIndex);
  }

  const drawingProps = { route, markerCoordinate, onPressCoordinate: selectNearestSample };
  const markerText =
    markerCoordinate === null
      ? 'No position at the cursor'
      : `Marker at ${formatCoordinate(markerCoordinate)}`;
  return (
    <View accessible role="img" aria-label={`Route. ${markerText}`} style={styles.view}>
      {isMapAvailable ? (
        <GuardedMap {...drawingProps} canPanAndZoom={canPanAndZoom} onLoadError={onLoadError} />
      ) : (
        <DrawnRoute {...drawingProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
