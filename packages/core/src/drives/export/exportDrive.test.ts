import { type Columns, countSamples, createRamp, toChunkReader } from '../../../test/sampleColumns';
import { exportDrive, type ExportFormat, getExportFileName } from './exportDrive';

async function exportColumns(format: ExportFormat, columns: Columns, damagedChunkIndexes: number[] = []) {
  const texts: string[] = [];
  const fractions: number[] = [];
  const result = await exportDrive({
    format,
    sampleCount: countSamples(columns),
    readChunks: toChunkReader(columns, damagedChunkIndexes),
    writeText: (text) => void texts.push(text),
    onProgress: (fraction) => fractions.push(fraction),
  });
  return { ...result, texts, fractions, lines: texts.join('').split('\n').slice(0, -1) };
}

const FOUR_CHUNKS = { rpm: createRamp(0, 1999, 2000) };

describe('CSV export', () => {
  it('writes only the header for a drive without samples', async () => {
    expect((await exportColumns('csv', {})).lines).toEqual([
      't_ms,oilTemp,oilPress,coolantTemp,boost,afr,rpm,speed,iat,battery,tps,manifoldPressure,lambda,lambdaTarget,' +
        'ignitionAngle,knockLevel,injectorDuty,fuelPressure,egt,gear,ethanolContent,lat,lon',
    ]);
  });

  it('writes decimal points, zero as 0 and null as an empty cell', async () => {
    const { lines } = await exportColumns('csv', {
      oilTemp: [98.5, null],
      boost: [-0.65, 0],
      lat: [38.161234, null],
      lon: [-122.454321, null],
      gpsAccuracy: [4, null],
    });

    expect(lines.slice(1)).toEqual([
      '0,98.5,,,-0.65,,,,,,,,,,,,,,,,,38.161234,-122.454321',
      '100,,,,0,,,,,,,,,,,,,,,,,,',
    ]);
  });

  it('continues the time across chunks', async () => {
    expect((await exportColumns('csv', FOUR_CHUNKS)).lines.at(-1)).toBe('199900,,,,,,1999,,,,,,,,,,,,,,,,');
  });

  it('keeps one row per sample around a damaged chunk', async () => {
    const { lines, damagedChunkCount } = await exportColumns('csv', FOUR_CHUNKS, [1]);

    expect(damagedChunkCount).toBe(1);
    expect(lines).toHaveLength(2001);
    expect(lines.slice(1200, 1202)).toEqual([
      '119900,,,,,,,,,,,,,,,,,,,,,,',
      '120000,,,,,,1200,,,,,,,,,,,,,,,,',
    ]);
  });

  it('writes and reports progress one chunk at a time', async () => {
    const { texts, fractions } = await exportColumns('csv', FOUR_CHUNKS);

    expect(texts).toHaveLength(5);
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('stops writing once it is aborted', async () => {
    const controller = new AbortController();
    const writeText = jest.fn();

    await exportDrive({
      format: 'csv',
      sampleCount: 2000,
      readChunks: toChunkReader(FOUR_CHUNKS),
      writeText,
      onProgress: () => controller.abort(),
      signal: controller.signal,
    });

    expect(writeText).toHaveBeenCalledTimes(2);
  });

  it('rejects when a write fails', async () => {
    const writeText = () => Promise.reject(new Error('Disk full'));

    await expect(
      exportDrive({ format: 'csv', sampleCount: 0, readChunks: toChunkReader({}), writeText }),
    ).rejects.toThrow('Disk full');
  });
});

describe('MSL export', () => {
  it('writes a name row, a unit row and the time in seconds, separated by tabs', async () => {
    const { lines } = await exportColumns('msl', { oilTemp: [98.5, 99], oilPress: [4.1, null] });

    expect(lines.map((line) => line.split('\t').slice(0, 3))).toEqual([
      ['Time', 'Oil Temp', 'Oil Pressure'],
      ['s', 'C', 'bar'],
      ['0.000', '98.5', '4.1'],
      ['0.100', '99', ''],
    ]);
  });

  it('gives every column a name and a unit in ASCII', async () => {
    const headerRow = expect.stringMatching(/^([ -~]+\t){22}[ -~]+$/);

    expect((await exportColumns('msl', {})).lines).toEqual([headerRow, headerRow]);
  });
});

describe('getExportFileName', () => {
  it('names the file after the start of the drive', () => {
    expect(getExportFileName(Date.parse('2027-01-08T14:20:31Z'), 'msl')).toBe('drive-2027-01-08-1420.msl');
  });
});
