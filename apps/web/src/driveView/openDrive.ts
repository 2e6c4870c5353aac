import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import type { SampleLoader } from '@engine-telemetry/core/chart/sampleLoader';
import { getCursorValues, type SampleLoadState } from '@engine-telemetry/core/chart/sampleLoadState';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';
import type { ChannelValues } from '@engine-telemetry/core/telemetry/channels';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { getShownSampleIndex, type ViewState } from './viewState';

/** What the parts of the drive view share. Each subscribes to its own slice, so a cursor move redraws no lane. */
export interface OpenDrive {
  detail: DriveDetail;
  readChunks: ChunkReader;
  sampleLoader: SampleLoader;
  viewStore: StoreApi<ViewState>;
}

export const OpenDriveContext = createContext<OpenDrive | null>(null);

export function useOpenDrive(): OpenDrive {
  const openDrive = use(OpenDriveContext);
  if (openDrive === null) throw new Error('useOpenDrive must be called inside OpenDriveContext');
  return openDrive;
}

export function useViewState<Slice>(selectSlice: (state: ViewState) => Slice): Slice {
  return useStore(useOpenDrive().viewStore, selectSlice);
}

/** `selectSlice` must return the same value for the same state. */
export function useLoadState<Slice>(selectSlice: (state: SampleLoadState) => Slice): Slice {
  const { sampleLoader } = useOpenDrive();
  return useSyncExternalStore(sampleLoader.subscribe, () => selectSlice(sampleLoader.getState()));
}

/** Returns the raw values at the cursor, or null while they load. */
export function useCursorValues(): ChannelValues | null {
  const loadState = useLoadState((state) => state);
  return getCursorValues(loadState, useViewState(getShownSampleIndex));
}
