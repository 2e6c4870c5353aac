import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import type { Route } from '@engine-telemetry/core/drives/route';
import type { ReactNode } from 'react';

import { RouteCard } from '../routeMap/RouteCard';
import type { ChartController } from './chart/useChartController';
import { useCursorSample } from './useCursorSample';

interface CursorRouteCardProps {
  route: Route;
  controller: ChartController;
  loader: SampleLoader;
  height: number;
}

/** The route with a marker at the cursor's sample. A tap on the route moves the cursor. */
export function CursorRouteCard({ route, controller, loader, height }: CursorRouteCardProps): ReactNode {
  const { coordinate } = useCursorSample(controller.positionStore, loader);
  return (
    <RouteCard
      route={route}
      markerCoordinate={coordinate}
      onSelectSample={controller.moveCursor}
      height={height}
    />
  );
}
