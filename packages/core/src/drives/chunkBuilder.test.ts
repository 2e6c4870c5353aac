import type { TelemetryValues } from '../telemetry/channels';
import { appendSample, attachPosition, truncateChunk } from './chunkBuilder';

function buildChunk(...samples: Partial<TelemetryValues>[]) {
  const chunk = { sampleCount: 0, columns: {} };
  for (const values of samples) appendSample(chunk, values);
  return chunk;
}

it('omits a column that has no value', () => {
  expect(buildChunk({ rpm: 900, oilTemp: null })).toEqual({ sampleCount: 1, columns: { rpm: [900] } });
});

it('pads a column before its first value and after its last', () => {
  expect(buildChunk({}, { faultFlags: 128 }, {}).columns).toEqual({ faultFlags: [null, 128, null] });
});

it('keeps the route columns as long as the others', () => {
  const chunk = buildChunk({}, {});

  attachPosition(chunk, 1, { lat: 52.123_456_78, lon: -1, accuracyMetres: null });
  appendSample(chunk, {});

  expect(chunk.columns).toEqual({ lat: [null, 52.123_457, null], lon: [null, -1, null] });
});

it('omits a column that truncation leaves without a value', () => {
  const chunk = buildChunk({ rpm: 900 }, { rpm: 950, oilTemp: 90 });

  truncateChunk(chunk, 1);

  expect(chunk).toEqual({ sampleCount: 1, columns: { rpm: [900] } });
});
