import type { Coordinate, Route } from '@engine-telemetry/core/drives/route';
import type { ColorScheme, Theme } from '@engine-telemetry/core/theme/tokens';
import type { ComponentType } from 'react';

/** Sizes in density-independent pixels that every map uses. */
export const ROUTE_STYLE = {
  lineWidth: 4,
  padding: 22,
  markerRadius: 6,
  markerBorderWidth: 2,
  markerHaloRadius: 13,
  markerHaloOpacity: 0.22,
} as const;

export interface RouteMapProps {
  /** Has at least one point. */
  route: Route;
  markerCoordinate: Coordinate | null;
  theme: Theme;
  /** False inside a scrolling page, where the map must not take drag and pinch gestures. */
  canPanAndZoom: boolean;
  onPressCoordinate: (coordinate: Coordinate) => void;
  onReady: () => void;
  onLoadError: () => void;
}

/** A map that fills its parent and opens fitted to `route`. */
export type RouteMap = ComponentType<RouteMapProps>;

/** `styleUrls` are MapLibre styles. MapKit needs none. */
export type RouteMapFactory = (styleUrls: Record<ColorScheme, string>) => RouteMap;
