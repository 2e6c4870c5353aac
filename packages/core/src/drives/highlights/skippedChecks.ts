import * as v from 'valibot';

import { ALERT_CHANNEL_KEYS } from '../../alerts/alertEvent';
import type { DriveSamples } from '../driveSamples';
import type { ColumnKey } from '../sampleChunk';

/** An alert's check has the key of its channel. */
const CHECK_KEYS = [...ALERT_CHANNEL_KEYS, 'fault', 'oilPressureDip', 'fullThrottlePull'] as const;

export type CheckKey = (typeof CHECK_KEYS)[number];

const REQUIRED_COLUMN_KEYS: Record<CheckKey, ColumnKey[]> = {
  oilTemp: ['oilTemp'],
  coolantTemp: ['coolantTemp'],
  oilPress: ['oilPress'],
  battery: ['battery'],
  lambda: ['lambda'],
  boost: ['boost'],
  fault: ['faultFlags'],
  oilPressureDip: ['oilPress', 'oilTemp', 'rpm'],
  fullThrottlePull: ['tps', 'rpm'],
};

export const skippedChecksSchema = v.pipe(v.array(v.picklist(CHECK_KEYS)), v.maxLength(CHECK_KEYS.length));

function hasSensor(samples: DriveSamples, columnKey: ColumnKey): boolean {
  const column = samples.columns[columnKey];
  if (column === undefined) return false;
  // A car without an oil pressure sensor sends 0, which is a valid value.
  return columnKey !== 'oilPress' || column.some((pressure) => pressure > 0);
}

/** Returns the checks that need a sensor of which `samples` has no reading. */
export function findSkippedChecks(samples: DriveSamples): CheckKey[] {
  return CHECK_KEYS.filter((checkKey) =>
    REQUIRED_COLUMN_KEYS[checkKey].some((columnKey) => !hasSensor(samples, columnKey)),
  );
}
