import type { MapTiles } from '@engine-telemetry/core/api/pageData';
import { getSpeedColoredLines } from '@engine-telemetry/core/chart/routeColors';
import { findNearestRouteSample } from '@engine-telemetry/core/chart/routeHitTest';
import { getRouteBounds } from '@engine-telemetry/core/chart/routeProjection';
import type { Coordinate, Route } from '@engine-telemetry/core/drives/route';
import type { ColorScheme } from '@engine-telemetry/core/theme/tokens';
import * as leaflet from 'leaflet';

import styles from './RouteMap.module.css';

const ROUTE_PADDING: leaflet.PointTuple = [28, 28];
const ROUTE_WIDTH = 4;
const MAX_ZOOM = 19;
/** Keeps some surroundings in view when the car hardly moved. */
const MAX_INITIAL_ZOOM = 17;
const MARKER_SIZE = 14;
/** A click that is more pixels than this from the route selects no sample. */
const MAX_CLICK_DISTANCE = 30;

interface LeafletMapOptions {
  container: HTMLElement;
  route: Route;
  mapTiles: MapTiles | null;
  getCursorIndex: () => number;
  onSelectSample: (sampleIndex: number) => void;
}

export interface LeafletMap {
  drawRoute: (colorScheme: ColorScheme) => void;
  /** Null hides the marker. */
  moveMarker: (coordinate: Coordinate | null) => void;
  remove: () => void;
}

function toLatLng({ lat, lon }: Coordinate): leaflet.LatLng {
  return leaflet.latLng(lat, lon);
}

export function createLeafletMap({
  container,
  route,
  mapTiles,
  getCursorIndex,
  onSelectSample,
}: LeafletMapOptions): LeafletMap {
  // Leaflet's attribution control takes HTML, so RouteMap renders the attribution as text.
  const map = leaflet.map(container, {
    attributionControl: false,
    // On a phone, one finger scrolls the page and two move the map.
    dragging: !leaflet.Browser.mobile,
    preferCanvas: true,
    zoomSnap: 0,
    maxZoom: MAX_ZOOM,
  });
  const { south, west, north, east } = getRouteBounds(route);
  map.fitBounds(leaflet.latLngBounds([south, west], [north, east]), {
    padding: ROUTE_PADDING,
    maxZoom: MAX_INITIAL_ZOOM,
  });

  if (mapTiles !== null) {
    // Tile servers require a referrer. 'strict-origin' omits the path, which can hold a share token.
    leaflet.tileLayer(mapTiles.url, { maxZoom: MAX_ZOOM, referrerPolicy: 'strict-origin' }).addTo(map);
  }

  const routeLayer = leaflet.layerGroup().addTo(map);
  const marker = leaflet.marker(map.getCenter(), {
    icon: leaflet.divIcon({ className: styles.marker, iconSize: [MARKER_SIZE, MARKER_SIZE] }),
    title: 'Position at the cursor',
    interactive: false,
    keyboard: false,
  });

  map.on('click', ({ latlng, containerPoint }) => {
    const nearest = findNearestRouteSample(route, { lat: latlng.lat, lon: latlng.lng }, getCursorIndex());
    if (nearest === null) return;
    const distance = map.latLngToContainerPoint(toLatLng(nearest.coordinate)).distanceTo(containerPoint);
    if (distance <= MAX_CLICK_DISTANCE) onSelectSample(nearest.sampleIndex);
  });

  return {
    drawRoute(colorScheme) {
      routeLayer.clearLayers();
      for (const { color, points } of getSpeedColoredLines(route, colorScheme)) {
        leaflet
          .polyline(points.map(toLatLng), { color, weight: ROUTE_WIDTH, smoothFactor: 0, interactive: false })
          .addTo(routeLayer);
      }
    },
    moveMarker(coordinate) {
      if (coordinate === null) {
        marker.remove();
        return;
      }
      marker.setLatLng(toLatLng(coordinate)).addTo(map);
      map.panInside(toLatLng(coordinate), { padding: [MARKER_SIZE, MARKER_SIZE], animate: false });
    },
    remove: () => void map.remove(),
  };
}
