import { THEMES } from '@engine-telemetry/core/theme/tokens';

import type { RouteMapProps } from '../../src/services/routeMap';

/** A slow segment and a fast one, with a break between them. */
export function createRouteMapProps(overrides: Partial<RouteMapProps> = {}): RouteMapProps {
  return {
    route: [
      [
        { sampleIndex: 0, lat: 50, lon: 8, speed: 0 },
        { sampleIndex: 10, lat: 50.25, lon: 8.5, speed: 0 },
      ],
      [
        { sampleIndex: 100, lat: 50.5, lon: 9, speed: 180 },
        { sampleIndex: 110, lat: 51, lon: 10, speed: 180 },
      ],
    ],
    markerCoordinate: { lat: 50.1, lon: 8.2 },
    theme: THEMES.dark,
    canPanAndZoom: false,
    onPressCoordinate: jest.fn(),
    onReady: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
}
