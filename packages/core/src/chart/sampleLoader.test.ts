import type { ChunkReader, SampleChunk } from '../drives/sampleChunk';
import { createSampleLoader } from './sampleLoader';
import { getCursorValues, getLoadProgress } from './sampleLoadState';

function createChunk(rpm: number, sampleCount = 600): SampleChunk {
  return { sampleCount, columns: { rpm: new Array(sampleCount).fill(rpm) } };
}

function createLoaderFixture(
  chunks: (SampleChunk | null)[] = [0, 1, 2, 3, 4].map((rpm) => createChunk(rpm)),
) {
  const readChunks = jest.fn<ReturnType<ChunkReader>, Parameters<ChunkReader>>(async (firstIndex, count) =>
    chunks.slice(firstIndex, firstIndex + count),
  );
  const yieldToEventLoop = jest.fn(() => Promise.resolve());
  const loader = createSampleLoader({
    sampleCount: chunks.length * 600,
    readChunks,
    chunksPerRead: 2,
    yieldToEventLoop,
  });
  return { loader, readChunks, yieldToEventLoop };
}

describe('createSampleLoader', () => {
  it('reads each chunk once, at most chunksPerRead at a time', async () => {
    const { loader, readChunks } = createLoaderFixture();

    await loader.start();

    expect(readChunks.mock.calls).toEqual([
      [0, 2],
      [2, 2],
      [4, 1],
    ]);
  });

  it('yields to the event loop after each read', async () => {
    const { loader, yieldToEventLoop } = createLoaderFixture();

    await loader.start();

    expect(yieldToEventLoop).toHaveBeenCalledTimes(3);
  });

  it('reads the prioritized ranges first, in their order', async () => {
    const { loader, readChunks } = createLoaderFixture();
    loader.prioritizeRanges([
      { startMs: 250_000, endMs: 250_000 },
      { startMs: 130_000, endMs: 260_000 },
    ]);

    await loader.start();

    expect(readChunks.mock.calls.map(([firstIndex]) => firstIndex)).toEqual([4, 2, 0]);
  });

  it('reports progress after each read', async () => {
    const { loader } = createLoaderFixture();
    const fractions: number[] = [];
    loader.subscribe(() => fractions.push(getLoadProgress(loader.getState())));

    await loader.start();

    expect(fractions).toEqual([0.4, 0.8, 1]);
  });

  it.each([
    ['an unreadable chunk', null],
    ['a chunk of the wrong length', createChunk(1, 599)],
  ])('marks %s as damaged and loads the others', async (_description, chunk) => {
    const { loader } = createLoaderFixture([createChunk(0), chunk, createChunk(2)]);

    await loader.start();

    expect(loader.getState().chunkStatuses).toEqual(['loaded', 'damaged', 'loaded']);
  });

  it('stops at a read error without marking a chunk as damaged', async () => {
    const { loader, readChunks } = createLoaderFixture([createChunk(0)]);
    readChunks.mockRejectedValueOnce(new Error('offline'));

    await loader.start();

    expect(loader.getState()).toMatchObject({ chunkStatuses: ['pending'], error: new Error('offline') });
  });

  it('resumes after a read error', async () => {
    const { loader, readChunks } = createLoaderFixture([createChunk(900)]);
    readChunks.mockRejectedValueOnce(new Error('offline'));
    await loader.start();

    await loader.start();

    expect(loader.getState().error).toBeNull();
    expect(getCursorValues(loader.getState(), 0)?.rpm).toBe(900);
  });

  it('starts no read after stop', async () => {
    const { loader, readChunks } = createLoaderFixture();

    const run = loader.start();
    loader.stop();
    await run;

    expect(readChunks).toHaveBeenCalledTimes(1);
  });

  it('repeats no read when it is restarted during a read', async () => {
    const { loader, readChunks } = createLoaderFixture();

    void loader.start();
    loader.stop();
    await loader.start();

    expect(readChunks.mock.calls.map(([firstIndex]) => firstIndex)).toEqual([0, 2, 4]);
  });
});
