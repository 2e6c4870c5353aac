import type { Drive } from '@engine-telemetry/core/drives/drive';
import { type DriveSummary, driveSummarySchema } from '@engine-telemetry/core/drives/driveSummary';
import * as v from 'valibot';

export type SyncState = 'local' | 'pending' | 'uploading' | 'synced' | 'failed';

/** An ended drive with what only this phone knows about it. */
export interface StoredDrive extends Drive {
  vehicleName: string | null;
  ownerId: string | null;
  syncState: SyncState;
  syncError: string | null;
  /** An upload has completed. It stays true while a later rename is pending. */
  hasOnlineCopy: boolean;
  hasLocalSamples: boolean;
  storedByteCount: number;
}

type BooleanKey = 'gpsEnabled' | 'hasOnlineCopy' | 'hasLocalSamples';

export type DriveRow = Omit<StoredDrive, BooleanKey | 'summary'> &
  Record<BooleanKey, number> & { summary: string | null };

/** Selects a `DriveRow` for each ended drive that is not deleted. Further `AND` conditions may follow. */
export const SELECT_DRIVES_SQL = `
  SELECT id, owner_id AS ownerId, vehicle_id AS vehicleId, name, started_at AS startedAt, ended_at AS endedAt,
    state, gps_enabled AS gpsEnabled, sample_count AS sampleCount, summary, updated_at AS updatedAt,
    sync_state AS syncState, sync_error AS syncError, synced_updated_at IS NOT NULL AS hasOnlineCopy,
    has_local_samples AS hasLocalSamples, stored_byte_count AS storedByteCount,
    (SELECT name FROM vehicles WHERE vehicles.id = drives.vehicle_id AND vehicles.deleted = 0) AS vehicleName
  FROM drives WHERE deleted = 0 AND state != 'recording'`;

const EMPTY_SUMMARY: DriveSummary = {
  distanceKm: null,
  maxSpeed: null,
  maxBoost: null,
  maxRpm: null,
  maxOilTemp: null,
  maxCoolantTemp: null,
  alertCount: 0,
  alertChannels: [],
  pullCount: 0,
  routeThumbnail: [],
  speedThumbnail: [],
};

/** Returns null when `json` is absent or damaged, so that one bad value does not hide the rest. */
export function parseJsonColumn<Value>(schema: v.GenericSchema<unknown, Value>, json: unknown): Value | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : null;
}

export function toStoredDrive(row: DriveRow): StoredDrive {
  return {
    ...row,
    gpsEnabled: row.gpsEnabled === 1,
    hasOnlineCopy: row.hasOnlineCopy === 1,
    hasLocalSamples: row.hasLocalSamples === 1,
    summary: parseJsonColumn(driveSummarySchema, row.summary) ?? EMPTY_SUMMARY,
  };
}
