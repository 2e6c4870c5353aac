import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Papa from 'papaparse';

import { runReplayCommand } from './runReplayCommand';

const ARGUMENTS = ['input.csv', '--output-directory', 'output'];

let directory;

const readOutput = (fileName) => readFileSync(path.join(directory, 'output', fileName), 'utf8');
const readExportedRows = (fileName) =>
  Papa.parse(readOutput(fileName), { header: true, skipEmptyLines: true }).data;

async function replayLines(...lines) {
  writeFileSync(path.join(directory, 'input.csv'), lines.join('\n'));
  await runReplayCommand(ARGUMENTS, directory);
  return JSON.parse(readOutput('report.json'));
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

it("exports the log's latest row every 100 ms, from the first row to the last", async () => {
  await replayLines('t_ms,rpm', '0,900', '80,1000', '120,1100', '200,1200');

  expect(readExportedRows('drive-1.csv')).toMatchObject([
    { t_ms: '0', rpm: '900' },
    { t_ms: '100', rpm: '1000' },
    { t_ms: '200', rpm: '1200' },
  ]);
});

it('records the route of a log that has coordinates', async () => {
  await replayLines('t_ms,rpm,lat,lon', '0,900,38.162849,-122.455605');

  expect(readExportedRows('drive-1.csv')).toMatchObject([{ lat: '38.162849', lon: '-122.455605' }]);
});

it('records a log that has only coordinates', async () => {
  await replayLines('t_ms,lat,lon', '0,38.162849,-122.455605');

  expect(readExportedRows('drive-1.csv')).toMatchObject([{ rpm: '', lat: '38.162849' }]);
});

it('counts the decode errors of a raw capture', async () => {
  const report = await replayLines('t_ms,hex', '0,01a30d', '10,7a2bffff', '200,01a30d7a2b');

  expect(report).toMatchObject({ decodeErrors: 1, drives: [{ sampleCount: 3 }] });
});

it("reports alert events and highlights, timed from the drive's start", async () => {
  const report = await replayLines(
    't_ms,oilTemp',
    '5000,100',
    '6000,121',
    '7000,122',
    '8000,123',
    '9000,100',
  );

  expect(report.drives).toEqual([
    {
      sampleCount: 41,
      alertEvents: [{ channel: 'oilTemp', value: 123, elapsedMs: 3_000 }],
      highlights: [{ kind: 'alert', startMs: 1_000, endMs: 4_000 }],
    },
  ]);
});

it('writes one file per drive, in recording order', async () => {
  await replayLines('t_ms,rpm', '0,900', '700000,2000');

  expect(readExportedRows('drive-1.csv')).toMatchObject([{ rpm: '900' }]);
  expect(readExportedRows('drive-2.csv')).toMatchObject([{ rpm: '2000' }]);
});

it('writes nothing for an unreadable input', async () => {
  await expect(replayLines('t_ms,rpm', '0,900', '100,?')).rejects.toThrow('line 3');

  expect(readdirSync(directory)).toEqual(['input.csv']);
});

it('rejects a file above the size limit', async () => {
  writeFileSync(path.join(directory, 'input.csv'), '');
  truncateSync(path.join(directory, 'input.csv'), 64_000_001);

  await expect(runReplayCommand(ARGUMENTS, directory)).rejects.toThrow(
    'the file has 65 MB; the limit is 64 MB',
  );
});

it.each([
  [['input.csv'], 'usage: '],
  [['.', '--output-directory', 'output'], 'is a directory; expected a CSV file'],
  [['drive-1.csv', '--output-directory', '.'], 'the output would overwrite drive-1.csv'],
])('rejects the arguments %j', async (args, expectedMessage) => {
  await expect(runReplayCommand(args, directory)).rejects.toThrow(expectedMessage);
});

it('exits with code 1 and one line that names the cause', () => {
  const command = [require.resolve('tsx/cli'), path.join(__dirname, 'main.ts'), ...ARGUMENTS];

  const result = spawnSync(process.execPath, command, {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^replay: .*no such file.*input\.csv'\n$/),
  });
});
