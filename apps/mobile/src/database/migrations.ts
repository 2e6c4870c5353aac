/**
 * `MIGRATIONS[n]` upgrades a database from `user_version` n to n + 1. A released entry never changes.
 * Columns that end in `_at` are Unix milliseconds. A row with `deleted = 1` is a tombstone.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  );

  CREATE TABLE interfaces (
    id TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    vehicle_id TEXT,
    last_connected_at INTEGER NOT NULL,
    remembered INTEGER NOT NULL,
    uses_alternative_tps_scale INTEGER NOT NULL DEFAULT 0,
    uses_alternative_speed_scale INTEGER NOT NULL DEFAULT 0,
    has_reported_oil_pressure INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    name TEXT NOT NULL,
    make TEXT,
    model TEXT,
    year INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    -- The updated_at that the server last confirmed; null until it has stored the row.
    synced_updated_at INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE drives (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    vehicle_id TEXT,
    name TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    state TEXT NOT NULL CHECK (state IN ('recording', 'complete', 'interrupted')),
    gps_enabled INTEGER NOT NULL,
    sample_count INTEGER NOT NULL DEFAULT 0,
    -- DriveSummary as JSON; null while state is 'recording'.
    summary TEXT,
    -- 0 when the samples and the overview exist only on the server.
    has_local_samples INTEGER NOT NULL DEFAULT 1,
    -- The size of the drive's rows in drive_samples and drive_overviews.
    stored_byte_count INTEGER NOT NULL DEFAULT 0,
    sync_state TEXT NOT NULL DEFAULT 'local'
      CHECK (sync_state IN ('local', 'pending', 'uploading', 'synced', 'failed')),
    sync_error TEXT,
    updated_at INTEGER NOT NULL,
    -- The updated_at that the server last confirmed; null until an upload has completed.
    synced_updated_at INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX drives_by_start ON drives (started_at, id) WHERE deleted = 0;
  CREATE INDEX drives_by_vehicle ON drives (vehicle_id, started_at, id, state) WHERE deleted = 0;
  -- With these two, the notices of History read no row of a drive that is not deleted.
  CREATE INDEX deleted_drives ON drives (owner_id) WHERE deleted = 1;
  CREATE INDEX drives_by_size ON drives (stored_byte_count, synced_updated_at, state)
    WHERE deleted = 0 AND has_local_samples = 1;

  CREATE TABLE drive_overviews (
    drive_id TEXT PRIMARY KEY,
    overview TEXT NOT NULL
  );

  CREATE TABLE drive_samples (
    drive_id TEXT NOT NULL,
    chunk_index INTEGER NOT NULL,
    chunk TEXT NOT NULL,
    PRIMARY KEY (drive_id, chunk_index)
  );

  CREATE TABLE alert_events (
    id TEXT PRIMARY KEY,
    -- drive_id and elapsed_ms are null for an alert that fired while nothing was being recorded.
    drive_id TEXT,
    elapsed_ms INTEGER,
    channel TEXT NOT NULL,
    value REAL NOT NULL,
    threshold REAL NOT NULL,
    at INTEGER NOT NULL
  );
  CREATE INDEX alert_events_by_drive ON alert_events (drive_id);
  `,
];
