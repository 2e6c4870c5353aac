import { hasErrorStatus } from '@engine-telemetry/core/api/apiErrors';
import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { createSampleLoader, type SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useHasPainted } from '../ui/useHasPainted';
import { OpenDriveContext, type OpenDrive } from './openDrive';
import { getShownSampleIndex, type ViewState } from './viewState';
import { formatViewState, parseViewState } from './viewStateUrl';

const CHUNKS_PER_READ = 8;
/** Safari throws after 100 calls of `history.replaceState` in 10 s. */
const URL_DEBOUNCE_MS = 200;

/** `readChunks` and `onAccessLost` are read once, so give the component a `key` per drive. */
export interface DriveSource {
  detail: DriveDetail;
  readChunks: ChunkReader;
  /** Called when the server stops serving the drive, because it was deleted or access has ended. */
  onAccessLost: () => void;
}

function createDriveServices(source: DriveSource): Omit<OpenDrive, 'detail'> {
  const readChunks: ChunkReader = (firstChunkIndex, chunkCount) =>
    source.readChunks(firstChunkIndex, chunkCount).catch((error: unknown) => {
      if (hasErrorStatus(error, 404) || hasErrorStatus(error, 401)) source.onAccessLost();
      throw error;
    });
  return {
    readChunks,
    viewStore: createStore(() => parseViewState(location.search, source.detail)),
    sampleLoader: createSampleLoader({
      sampleCount: source.detail.drive.sampleCount,
      readChunks,
      chunksPerRead: CHUNKS_PER_READ,
      // Each read waits for the network, which already yields.
      yieldToEventLoop: () => Promise.resolve(),
    }),
  };
}

function startLoading(sampleLoader: SampleLoader, viewStore: StoreApi<ViewState>): () => void {
  function prioritizeView(state: ViewState): void {
    const cursorMs = getShownSampleIndex(state) * SAMPLE_INTERVAL_MS;
    sampleLoader.prioritizeRanges([{ startMs: cursorMs, endMs: cursorMs }, state.viewport]);
  }

  prioritizeView(viewStore.getState());
  const unsubscribe = viewStore.subscribe(prioritizeView);
  void sampleLoader.start();
  return () => {
    unsubscribe();
    sampleLoader.stop();
  };
}

function startUrlSync(viewStore: StoreApi<ViewState>): () => void {
  let timeoutId: number | undefined;
  const unsubscribe = viewStore.subscribe((state, previousState) => {
    const search = formatViewState(state);
    if (search === formatViewState(previousState)) return;
    clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => history.replaceState(null, '', search), URL_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

export function OpenDriveProvider({ children, ...source }: DriveSource & { children: ReactNode }): ReactNode {
  const { detail } = source;
  const [services] = useState(() => createDriveServices(source));
  const openDrive = useMemo(() => ({ ...services, detail }), [services, detail]);
  const hasPainted = useHasPainted();

  useEffect(() => startUrlSync(services.viewStore), [services]);
  useEffect(
    () => (hasPainted ? startLoading(services.sampleLoader, services.viewStore) : undefined),
    [hasPainted, services],
  );

  return <OpenDriveContext value={openDrive}>{children}</OpenDriveContext>;
}
