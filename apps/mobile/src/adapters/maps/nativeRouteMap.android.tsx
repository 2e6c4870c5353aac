import { getSpeedColoredLines } from '@engine-telemetry/core/chart/routeColors';
import { getRouteBounds } from '@engine-telemetry/core/chart/routeProjection';
import type { Coordinate } from '@engine-telemetry/core/drives/route';
import { Camera, GeoJSONSource, Layer, type LngLat, Map as MapView } from '@maplibre/maplibre-react-native';
import { memo, type ReactNode } from 'react';

import { ROUTE_STYLE, type RouteMapFactory, type RouteMapProps } from '../../services/routeMap';

const { padding, lineWidth, markerRadius, markerBorderWidth, markerHaloRadius, markerHaloOpacity } =
  ROUTE_STYLE;
const CAMERA_PADDING = { top: padding, right: padding, bottom: padding, left: padding };

function toLngLat({ lat, lon }: Coordinate): LngLat {
  return [lon, lat];
}

/** GeoJSONSource serializes its data on every render, so moving the marker must not render this. */
const FittedRoute = memo(function FittedRoute({
  route,
  theme,
}: Pick<RouteMapProps, 'route' | 'theme'>): ReactNode {
  const { south, west, north, east } = getRouteBounds(route);
  const features = getSpeedColoredLines(route, theme.colorScheme).map(
    ({ color, points }): GeoJSON.Feature => ({
      type: 'Feature',
      properties: { color },
      geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
    }),
  );
  return (
    <>
      <Camera initialViewState={{ bounds: [west, south, east, north], padding: CAMERA_PADDING }} />
      <GeoJSONSource id="drive-route" data={{ type: 'FeatureCollection', features }}>
        <Layer
          id="drive-route-line"
          type="line"
          layout={{ 'line-cap': 'round', 'line-join': 'round' }}
          paint={{ 'line-color': ['get', 'color'], 'line-width': lineWidth }}
        />
      </GeoJSONSource>
    </>
  );
});

function MarkerLayers({
  markerCoordinate,
  theme: { colors },
}: Pick<RouteMapProps, 'markerCoordinate' | 'theme'>): ReactNode {
  if (markerCoordinate === null) return null;
  return (
    <GeoJSONSource id="drive-marker" data={{ type: 'Point', coordinates: toLngLat(markerCoordinate) }}>
      <Layer
        id="drive-marker-halo"
        type="circle"
        paint={{
          'circle-radius': markerHaloRadius,
          'circle-color': colors.text,
          'circle-opacity': markerHaloOpacity,
        }}
      />
      <Layer
        id="drive-marker-dot"
        type="circle"
        paint={{
          'circle-radius': markerRadius,
          'circle-color': colors.text,
          'circle-stroke-width': markerBorderWidth,
          'circle-stroke-color': colors.surface,
        }}
      />
    </GeoJSONSource>
  );
}

export const createNativeRouteMap: RouteMapFactory = (styleUrls) =>
  function MapLibreRouteMap(props: RouteMapProps): ReactNode {
    const { theme, canPanAndZoom } = props;
    return (
      <MapView
        mapStyle={styleUrls[theme.colorScheme]}
        // A SurfaceView ignores the rounded corners of its card.
        androidView="texture"
        dragPan={canPanAndZoom}
        touchZoom={canPanAndZoom}
        touchRotate={false}
        touchPitch={false}
        logo={false}
        onDidFinishLoadingStyle={props.onReady}
        onDidFailLoadingMap={props.onLoadError}
        onPress={({ nativeEvent: { lngLat } }) => props.onPressCoordinate({ lon: lngLat[0], lat: lngLat[1] })}
      >
        <FittedRoute route={props.route} theme={theme} />
        <MarkerLayers markerCoordinate={props.markerCoordinate} theme={theme} />
      </MapView>
    );
  };
