import {
  centerViewport,
  containsTime,
  getFullViewport,
  type TimeRange,
} from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { clampValue } from '@engine-telemetry/core/format/numbers';
import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../../services/ServicesContext';
import { createChartPositionStore, type ChartPositionStore } from './chartPositionStore';

/**
 * The chart's position on both threads. A gesture changes the live values on the UI thread, and `positionStore`,
 * from which React renders, follows them.
 */
export interface ChartController {
  sampleCount: number;
  positionStore: ChartPositionStore;
  liveViewport: SharedValue<TimeRange>;
  liveCursorIndex: SharedValue<number>;
  showViewport: (viewport: TimeRange) => void;
  /** Also pans the viewport when the sample lies outside it. */
  moveCursor: (sampleIndex: number) => void;
}

export function useChartController(sampleCount: number, initialCursorIndex: number): ChartController {
  const { clock } = useServices();
  const liveViewport = useSharedValue(getFullViewport(sampleCount));
  const liveCursorIndex = useSharedValue(initialCursorIndex);
  const [positionStore] = useState(() =>
    createChartPositionStore(
      { viewport: getFullViewport(sampleCount), cursorIndex: initialCursorIndex },
      clock,
    ),
  );

  return useMemo(() => {
    function showViewport(viewport: TimeRange): void {
      liveViewport.set(viewport);
      positionStore.applyChanges({ viewport });
    }

    function moveCursor(sampleIndex: number): void {
      const cursorIndex = clampValue(sampleIndex, 0, sampleCount - 1);
      const cursorMs = cursorIndex * SAMPLE_INTERVAL_MS;
      liveCursorIndex.set(cursorIndex);
      positionStore.applyChanges({ cursorIndex });
      const { viewport } = positionStore.getState();
      if (!containsTime(viewport, cursorMs)) showViewport(centerViewport(viewport, cursorMs, sampleCount));
    }

    return { sampleCount, positionStore, liveViewport, liveCursorIndex, showViewport, moveCursor };
  }, [sampleCount, positionStore, liveViewport, liveCursorIndex]);
}
