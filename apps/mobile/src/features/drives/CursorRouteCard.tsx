import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { RouteCard } from '../routeMap/RouteCard';
import type { ChartController } from './chart/useChartController';
import type { DriveDetail } from './driveDetail';
import { useCursorSample } from './useCursorSample';

interface CursorRouteCardProps {
  detail: DriveDetail;
  controller: ChartController;
  loader: SampleLoader;
  height: number;
}

/** The route with a marker at the cursor's sample. A tap on the route moves the cursor. */
export function CursorRouteCard({ detail, controller, loader, height }: CursorRouteCardProps): ReactNode {
  const { coordinate, cursorIndex } = useCursorSample(controller.positionStore, loader);
  if (detail.isRouteWithheld) {
    return (
      <RowGroup>
        <ListRow icon={MapPinOff} label="Route not shared" />
      </RowGroup>
    );
  }
  return (
    <RouteCard
      route={detail.overview.route}
      markerCoordinate={coordinate}
      cursorSampleIndex={cursorIndex}
      onSelectSample={controller.moveCursor}
      height={height}
    />
  );
}
