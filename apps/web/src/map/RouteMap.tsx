import 'leaflet/dist/leaflet.css';

import { getRouteSpeedRange, ROUTE_SPEED_COLORS } from '@engine-telemetry/core/chart/routeColors';
import { getMarkerCoordinate } from '@engine-telemetry/core/chart/routeMarker';
import type { Route } from '@engine-telemetry/core/drives/route';
import { formatChannelValue, formatChannelValueWithUnit } from '@engine-telemetry/core/telemetry/units';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { pageData } from '../api/pageData';
import { useLoadState, useOpenDrive, useViewState } from '../driveView/openDrive';
import { getShownSampleIndex, moveCursor } from '../driveView/viewState';
import { useUnits } from '../preferences/usePreferences';
import { useTheme } from '../theme/useTheme';
import { createLeafletMap, type LeafletMap } from './createLeafletMap';
import styles from './RouteMap.module.css';

export default function RouteMap({ route }: { route: Route }): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;
  const { colorScheme } = useTheme();
  const units = useUnits();
  const sampleIndex = useViewState(getShownSampleIndex);
  const markerCoordinate = useLoadState(
    useShallow(({ samples }) => getMarkerCoordinate(samples, sampleIndex)),
  );
  const speedRange = useMemo(() => getRouteSpeedRange(route), [route]);
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);

  useEffect(() => {
    if (containerRef.current === null) return;
    mapRef.current = createLeafletMap({
      container: containerRef.current,
      route,
      mapTiles: pageData.mapTiles,
      getCursorIndex: () => viewStore.getState().cursorIndex,
      onSelectSample: (index) => viewStore.setState((state) => moveCursor(state, index, sampleCount)),
    });
    return mapRef.current.remove;
  }, [route, sampleCount, viewStore]);
  useEffect(() => mapRef.current?.drawRoute(colorScheme), [route, colorScheme]);
  useEffect(() => mapRef.current?.moveMarker(markerCoordinate), [route, markerCoordinate]);

  return (
    <>
      <div
        ref={containerRef}
        className={styles.map}
        role="group"
        aria-label="Map of the route, coloured by speed"
      />
      <div className={styles.footer}>
        <p>
          {formatChannelValue('speed', speedRange.min, units)}
          <span
            className={styles.scale}
            style={{ background: `linear-gradient(to right, ${ROUTE_SPEED_COLORS[colorScheme].join()})` }}
          />
          {formatChannelValueWithUnit('speed', speedRange.max, units)}
        </p>
        {pageData.mapTiles && <p>{pageData.mapTiles.attribution}</p>}
      </div>
    </>
  );
}
