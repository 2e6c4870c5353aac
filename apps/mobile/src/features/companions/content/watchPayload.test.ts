import { readFileSync } from 'node:fs';
import path from 'node:path';

import { THEMES } from '@engine-telemetry/core/theme/tokens';

import { createSnapshot, OIL_ALERT } from '../../../../test/companions/createSnapshot';
import { buildWatchPayload } from './watchPayload';

it('holds the five values in the order of their tiles', () => {
  const { primaryTile, tileRows } = buildWatchPayload(createSnapshot());

  expect([primaryTile, ...tileRows.flat()].map(({ label }) => label)).toEqual([
    'Oil temp',
    'Coolant',
    'Oil press',
    'Boost',
    'AFR',
  ]);
});

it('is not live when the phone runs but the car sends nothing', () => {
  expect(buildWatchPayload(createSnapshot({ isLive: false })).isLive).toBe(false);
});

it.each([
  [{ alertChannelKeys: ['battery'] }, 'Low voltage'],
  [OIL_ALERT, null],
  [{ ...OIL_ALERT, alertChannelKeys: ['lambda', 'oilTemp'] }, 'Lean under boost'],
])('names only an alert that has no tile (%#)', (snapshotInput, expectedText) => {
  expect(buildWatchPayload(createSnapshot(snapshotInput)).alertText).toBe(expectedText);
});

describe('the Swift source', () => {
  function readDeclaration(fileName, declaration) {
    const source = readFileSync(path.join(__dirname, '../../../../targets/watch', fileName), 'utf8');
    return new RegExp(`^${declaration}\\b.*?^}`, 'ms').exec(source)[0];
  }

  function readFieldTypes(structName) {
    const matches = readDeclaration('WatchPayload.swift', `struct ${structName}`).matchAll(
      /let (\w+): (\S+)/g,
    );
    return Object.fromEntries([...matches].map(([, name, type]) => [name, type]));
  }

  function readStateCases() {
    return [...readDeclaration('WatchPayload.swift', 'enum TileState').matchAll(/case (\w+)/g)].map(
      ([, name]) => name,
    );
  }

  /** Returns whether `value` has exactly the fields and types that the Swift type `typeName` declares. */
  function matchesSwiftType(value, typeName) {
    if (typeName.endsWith('?')) return value === null || matchesSwiftType(value, typeName.slice(0, -1));
    if (typeName.startsWith('[')) {
      return value.every((element) => matchesSwiftType(element, typeName.slice(1, -1)));
    }
    if (typeName === 'String') return typeof value === 'string';
    if (typeName === 'Bool') return typeof value === 'boolean';
    if (typeName === 'TileState') return readStateCases().includes(value);
    const fields = Object.entries(readFieldTypes(typeName));
    return (
      fields.length === Object.keys(value).length &&
      fields.every(([name, type]) => matchesSwiftType(value[name], type))
    );
  }

  const EVERY_STATE = {
    oilTemp: { value: 122, state: 'alert' },
    coolantTemp: { value: 101, state: 'warning' },
    oilPress: { value: null, state: 'normal' },
    afr: { value: 22, state: 'sensorFault' },
  };

  it.each([
    ['every tile state', { gauges: EVERY_STATE }],
    ['an alert and a signal', { alertChannelKeys: ['battery'], recentSignalIds: ['signal-1'] }],
    ['no engine data', { isLive: false }],
  ])('declares the fields of a payload with %s', (_content, snapshotInput) => {
    expect(matchesSwiftType(buildWatchPayload(createSnapshot(snapshotInput)), 'WatchPayload')).toBe(true);
  });

  it('does not match a payload with an undeclared field', () => {
    expect(matchesSwiftType({ ...buildWatchPayload(createSnapshot()), gear: '3' }, 'WatchPayload')).toBe(
      false,
    );
  });

  it('uses the colours of the dark theme', () => {
    const matches = [
      ...readDeclaration('Theme.swift', 'enum Theme').matchAll(/let (\w+) = Color\(rgb: 0x(\w+)\)/g),
    ];

    expect(matches).toHaveLength(7);
    expect(THEMES.dark.colors).toMatchObject(
      Object.fromEntries(matches.map(([, name, hex]) => [name, `#${hex}`])),
    );
  });
});
