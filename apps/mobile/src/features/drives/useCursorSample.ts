import { getMarkerCoordinate } from '@engine-telemetry/core/chart/routeMarker';
import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import { getCursorValues } from '@engine-telemetry/core/chart/sampleLoadState';
import type { Coordinate } from '@engine-telemetry/core/drives/route';
import type { ChannelValues } from '@engine-telemetry/core/telemetry/channels';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ChartPositionStore } from './chart/chartPositionStore';
import { useLoadState } from './useSampleLoader';

interface CursorSample {
  cursorIndex: number;
  /** Null until the sample is loaded. */
  values: ChannelValues | null;
  coordinate: Coordinate | null;
}

/** Returns the raw sample at the cursor. Loading other samples causes no render. */
export function useCursorSample(positionStore: ChartPositionStore, loader: SampleLoader): CursorSample {
  const cursorIndex = useStore(positionStore, (position) => position.cursorIndex);
  const values = useLoadState(
    loader,
    useShallow((state) => getCursorValues(state, cursorIndex)),
  );
  const coordinate = useLoadState(
    loader,
    useShallow(({ samples }) => getMarkerCoordinate(samples, cursorIndex)),
  );
  return { cursorIndex, values, coordinate };
}
