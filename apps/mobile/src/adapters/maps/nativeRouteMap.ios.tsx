import { createSpeedColorScale } from '@engine-telemetry/core/chart/routeColors';
import { getRouteBounds } from '@engine-telemetry/core/chart/routeProjection';
import type { Coordinate, Route } from '@engine-telemetry/core/drives/route';
import { type ReactNode, useMemo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';

import { RouteMarker } from '../../features/routeMap/RouteMarker';
import { ROUTE_STYLE, type RouteMapFactory, type RouteMapProps } from '../../services/routeMap';

const REGION_MARGIN_FACTOR = 1.4;

/** With `strokeColors`, the library draws two device pixels per unit of `strokeWidth` at any screen density. */
const STROKE_WIDTH = PixelRatio.getPixelSizeForLayoutSize(ROUTE_STYLE.lineWidth) / 2;

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function getRegion(route: Route): Region {
  const { south, west, north, east } = getRouteBounds(route);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * REGION_MARGIN_FACTOR,
    longitudeDelta: (east - west) * REGION_MARGIN_FACTOR,
  };
}

function MapKitRouteMap({
  route,
  markerCoordinate,
  theme,
  canPanAndZoom,
  onPressCoordinate,
  onReady,
}: RouteMapProps): ReactNode {
  const region = useMemo(() => getRegion(route), [route]);
  // One overlay per segment, not per colour change: a track day has more than a thousand of those.
  const polylines = useMemo(() => {
    const getColor = createSpeedColorScale(route, theme.colorScheme);
    return route.map((segment, segmentIndex) => (
      <Polyline
        key={segmentIndex}
        coordinates={segment.map(toLatLng)}
        strokeColors={segment.map(({ speed }) => getColor(speed))}
        strokeWidth={STROKE_WIDTH}
        lineCap="round"
        lineJoin="round"
      />
    ));
  }, [route, theme.colorScheme]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType="mutedStandard"
      userInterfaceStyle={theme.colorScheme}
      showsPointsOfInterests={false}
      scrollEnabled={canPanAndZoom}
      zoomEnabled={canPanAndZoom}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={onReady}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressCoordinate({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {polylines}
      {markerCoordinate && (
        <Marker coordinate={toLatLng(markerCoordinate)}>
          <RouteMarker />
        </Marker>
      )}
    </MapView>
  );
}

export const createNativeRouteMap: RouteMapFactory = () => MapKitRouteMap;
