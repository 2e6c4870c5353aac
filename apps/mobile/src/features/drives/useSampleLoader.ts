import { createSampleLoader, type SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import type { SampleLoadState } from '@engine-telemetry/core/chart/sampleLoadState';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { ChartPosition, ChartPositionStore } from './chart/chartPositionStore';

/** Keeps one step of parsing and copying well below 50 ms without a JIT compiler. */
export const CHUNKS_PER_READ = 4;

/** Loads a drive's samples while the caller is mounted, starting with those at the cursor and in the viewport. */
export function useSampleLoader(
  sampleCount: number,
  readChunks: ChunkReader,
  positionStore: ChartPositionStore,
): SampleLoader {
  const { yieldToEventLoop } = useServices().clock;
  const loader = useMemo(
    () => createSampleLoader({ sampleCount, readChunks, chunksPerRead: CHUNKS_PER_READ, yieldToEventLoop }),
    [sampleCount, readChunks, yieldToEventLoop],
  );

  useEffect(() => {
    function prioritizePosition({ cursorIndex, viewport }: ChartPosition): void {
      const cursorMs = cursorIndex * SAMPLE_INTERVAL_MS;
      loader.prioritizeRanges([{ startMs: cursorMs, endMs: cursorMs }, viewport]);
    }
    prioritizePosition(positionStore.getState());
    const unsubscribe = positionStore.subscribe(prioritizePosition);
    void loader.start();
    return () => {
      unsubscribe();
      loader.stop();
    };
  }, [loader, positionStore]);

  return loader;
}

/** `selectValue` must return the same reference for the same state. */
export function useLoadState<Value>(
  loader: SampleLoader,
  selectValue: (state: SampleLoadState) => Value,
): Value {
  return useSyncExternalStore(loader.subscribe, () => selectValue(loader.getState()));
}
