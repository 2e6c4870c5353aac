/** Reads a drive's chunks in small steps, those on screen first, so that an open chart stays responsive. */
import { createStore } from 'zustand/vanilla';

import { addChunk } from '../drives/driveSamples';
import type { ChunkReader } from '../drives/sampleChunk';
import { getChunkSampleCount } from '../drives/sampleTiming';
import type { YieldToEventLoop } from '../drives/yieldToEventLoop';
import { createSampleLoadState, findPendingChunkIndex, type SampleLoadState } from './sampleLoadState';
import { getFullViewport, type TimeRange } from './viewport';

interface SampleLoaderDependencies {
  sampleCount: number;
  readChunks: ChunkReader;
  /** The most chunks that one step reads and copies. */
  chunksPerRead: number;
  yieldToEventLoop: YieldToEventLoop;
}

export interface SampleLoader {
  getState: () => SampleLoadState;
  subscribe: (listener: () => void) => () => void;
  /** Loads the chunks of `ranges`, in that order, before any other. */
  prioritizeRanges: (ranges: readonly TimeRange[]) => void;
  /** Starts loading, or resumes after `stop` or an error. Resolves when loading ends, and never rejects. */
  start: () => Promise<void>;
  /** Starts no further read. */
  stop: () => void;
}

export function createSampleLoader(dependencies: SampleLoaderDependencies): SampleLoader {
  const { sampleCount, readChunks, chunksPerRead, yieldToEventLoop } = dependencies;
  const { getState, setState, subscribe } = createStore(() => createSampleLoadState(sampleCount));
  let priorityRanges: readonly TimeRange[] = [];
  let isStopped = false;
  let activeRun: Promise<void> | null = null;

  function findNextChunkIndex(): number | null {
    const ranges = [...priorityRanges, getFullViewport(sampleCount)];
    const chunkIndexes = ranges.map((range) => findPendingChunkIndex(getState(), range));
    return chunkIndexes.find((chunkIndex) => chunkIndex !== null) ?? null;
  }

  async function loadChunksFrom(firstChunkIndex: number): Promise<void> {
    const chunkStatuses = [...getState().chunkStatuses];
    let chunkCount = 1;
    while (chunkCount < chunksPerRead && chunkStatuses[firstChunkIndex + chunkCount] === 'pending') {
      chunkCount += 1;
    }
    const chunks = await readChunks(firstChunkIndex, chunkCount);
    for (let offset = 0; offset < chunkCount; offset += 1) {
      const chunkIndex = firstChunkIndex + offset;
      const chunk = chunks[offset];
      // A chunk of another length would overwrite samples of the next one.
      const isIntact = chunk?.sampleCount === getChunkSampleCount(chunkIndex, sampleCount);
      if (isIntact) addChunk(getState().samples, chunkIndex, chunk);
      chunkStatuses[chunkIndex] = isIntact ? 'loaded' : 'damaged';
    }
    setState({ chunkStatuses });
  }

  async function loadPendingChunks(): Promise<void> {
    while (!isStopped) {
      const chunkIndex = findNextChunkIndex();
      if (chunkIndex === null) return;
      await loadChunksFrom(chunkIndex);
      await yieldToEventLoop();
    }
  }

  function storeError(cause: unknown): void {
    setState({ error: cause instanceof Error ? cause : new Error('readChunks failed', { cause }) });
  }

  return {
    getState,
    subscribe,
    prioritizeRanges(ranges) {
      priorityRanges = ranges;
    },
    start() {
      isStopped = false;
      if (getState().error !== null) setState({ error: null });
      activeRun ??= loadPendingChunks()
        .catch(storeError)
        .finally(() => {
          activeRun = null;
        });
      return activeRun;
    },
    stop() {
      isStopped = true;
    },
  };
}
