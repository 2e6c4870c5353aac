import { toChunkReader, yieldImmediately } from '../../test/sampleColumns';
import { removeRouteFromChunk, removeRouteFromOverview, removeRouteFromSummary } from './removeRoute';
import { summarizeDrive } from './summarizeDrive';

const engineColumns = { rpm: [900, 950], speed: [30, 31] };
const columns = { ...engineColumns, lat: [50.1, 50.2], lon: [8.1, 8.2], gpsAccuracy: [4, 5] };

describe('removing the route', () => {
  it('gives the summary and overview of the same drive without GPS', async () => {
    const options = { sampleCount: 2, alertEvents: [], yieldToEventLoop: yieldImmediately };

    const { summary, overview } = await summarizeDrive({ ...options, readChunks: toChunkReader(columns) });

    expect({ summary: removeRouteFromSummary(summary), overview: removeRouteFromOverview(overview) }).toEqual(
      await summarizeDrive({ ...options, readChunks: toChunkReader(engineColumns) }),
    );
  });

  it('leaves only the engine columns of a chunk', () => {
    expect(removeRouteFromChunk({ sampleCount: 2, columns })).toStrictEqual({
      sampleCount: 2,
      columns: engineColumns,
    });
  });

  it('does not change the given chunk', () => {
    removeRouteFromChunk({ sampleCount: 2, columns });

    expect(columns.lat).toEqual([50.1, 50.2]);
  });
});
