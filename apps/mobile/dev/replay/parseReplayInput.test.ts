import { parseReplayInput } from './parseReplayInput';

const RPM_3450_FRAME = [0x01, 0xa3, 0x0d, 0x7a, 0x2b];
const AFR_13_1_FRAME = [0x0c, 0xa3, 0x00, 0x83, 0x32];

it.each([
  ['plain commas', 't_ms,rpm,afr\n0,3450,13.1\n40,3450,\n'],
  ['a byte order mark and mixed line endings', '\uFEFFt_ms,rpm,afr\r\n0,3450,13.1\r40,3450,'],
  ['semicolons and decimal commas', 'sep=;\nt_ms;rpm;afr\n0;3450;13,1\n40;3 450;\n;;\n'],
  ['tabs and exponents', 't_ms\trpm\tafr\n0\t3.45E+3\t131e-1\n40\t3450.0\t\n'],
  ['quotes and spaces', '"t_ms", rpm ,"afr"\n"0", 3450 ,"13,1"\n  \n40, 3450,\n'],
  ['a title and another header spelling', 'Track day\n\nAFR,RPM,T (ms)\n13.1,3450,0\n,3450,40\n'],
  ['times that do not start at 0', 't_ms,rpm,afr\n90000,3450,13.1\n90040.2,3450\n'],
])('reads a log with %s', (_variant, text) => {
  expect(parseReplayInput(text).rows).toEqual([
    { elapsedMs: 0, bytes: new Uint8Array([...RPM_3450_FRAME, ...AFR_13_1_FRAME]), position: null },
    { elapsedMs: 40, bytes: new Uint8Array(RPM_3450_FRAME), position: null },
  ]);
});

it.each(['01a30d7a2b', '01 A3 0D 7A 2B', '0x01-A3-0D-7A-2B', '01:a3:0d:7a:2b'])(
  'reads the raw bytes %s',
  (hex) => {
    expect(parseReplayInput(`t_ms,hex\n0,${hex}`).rows[0].bytes).toEqual(new Uint8Array(RPM_3450_FRAME));
  },
);

it("recovers the barometric pressure from the app's own export", () => {
  const { rows } = parseReplayInput('t_ms,boost,manifoldPressure\n0,1.2,216');

  expect(rows).toEqual(parseReplayInput('t_ms,barometricPressure,manifoldPressure\n0,96,216').rows);
});

it('reads the coordinate 0, 0 as no fix', () => {
  const { rows } = parseReplayInput('t_ms,rpm,lat,lon\n0,900,0,0\n100,900,52.5,-1.1');

  expect(rows.map(({ position }) => position)).toEqual([
    null,
    { lat: 52.5, lon: -1.1, accuracyMetres: null },
  ]);
});

it('lists the columns that it ignores', () => {
  expect(parseReplayInput('t_ms,rpm,oilTmp,\n0,900,95,').unknownColumnNames).toEqual(['oilTmp']);
});

it.each([
  [' \n', 'the file is empty'],
  ['time,rpm\n0,900', 'no header row has a t_ms column'],
  ['t_ms,rpm\n', 'the file has a header but no data rows'],
  ['t_ms,rpm\n0,\n', 'no row has engine data or a position'],
  ['t_ms,revs\n0,900', 'the header must have either channel columns, such as rpm, or a hex column'],
  ['t_ms,rpm,RPM\n0,900,900', 'the header has two rpm columns'],
  ['t_ms,rpm,lat\n0,900,52', 'the header must have both lat and lon'],
  ['t_ms,rpm\n0,900\n\n100,high', 'line 4: rpm "high" is not a number'],
  ['t_ms,rpm\n0,1e999', 'line 2: rpm "1e999" is not a number'],
  ['t_ms,rpm\n0,"5,102"', 'line 2: rpm "5,102" is ambiguous'],
  ['t_ms,afr\n0,13,1', 'line 2: the row has 3 cells, but the header has 2'],
  ['t_ms,rpm\n0,"900\n100,900', 'line 2: Quoted field unterminated'],
  ['t_ms,rpm\n,900', 'line 2: t_ms is empty'],
  ['t_ms,rpm\n200,900\n100,900', "line 3: t_ms 100 is less than the previous row's 200"],
  ['t_ms,rpm\n0,900\n86400001,900', 'line 3: t_ms 86400001 is more than 24 h after the first row'],
  ['t_ms,rpm,lat,lon\n0,900,-122.4,38.1', 'line 2: lat -122.4 and lon 38.1 must be decimal degrees'],
  ['t_ms,hex\n0,01a', 'line 2: hex "01a" must be pairs of hexadecimal digits'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => parseReplayInput(text)).toThrow(expectedMessage);
});
