/** Every drive that leaves the server for a reader passes through here, and loses its route unless `includeRoute`. */
import type {
  ChunkRange,
  DriveDetail,
  DriveListQuery,
  DrivePage,
  ListedDrive,
} from '@engine-telemetry/core/api/driveEndpoints';
import {
  removeRouteFromChunk,
  removeRouteFromOverview,
  removeRouteFromSummary,
} from '@engine-telemetry/core/drives/removeRoute';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { sql, type NotNull } from 'kysely';

import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpErrors';
import { getListAccess, type Access, type DriveAccess } from './driveAccess';
import { formatCursor, parseCursor } from './driveCursor';
import { decodeChunk } from './storedChunk';

export const DRIVE_COLUMNS = [
  'drives.id',
  'drives.vehicleId',
  'drives.name',
  'drives.startedAt',
  'drives.endedAt',
  'drives.state',
  'drives.gpsEnabled',
  'drives.sampleCount',
  'drives.summary',
  'drives.updatedAt',
] as const;

const LISTED_DRIVE_COLUMNS = [...DRIVE_COLUMNS, 'vehicles.name as vehicleName'] as const;

function redactDrive(drive: ListedDrive, { includeRoute }: Access): ListedDrive {
  return includeRoute ? drive : { ...drive, summary: removeRouteFromSummary(drive.summary) };
}

/** Returns one page, newest first. */
export async function listDrives(
  database: Database,
  userId: string,
  { vehicleId, filter, cursor, limit }: DriveListQuery,
): Promise<DrivePage> {
  const access = await getListAccess(database, userId, vehicleId);

  let query = database
    .selectFrom('drives')
    .leftJoin('vehicles', 'vehicles.id', 'drives.vehicleId')
    .select(LISTED_DRIVE_COLUMNS)
    .where('isUploadComplete', '=', true)
    .orderBy('drives.startedAt', 'desc')
    .orderBy('drives.id', 'desc');
  query =
    vehicleId === undefined
      ? query.where('drives.ownerId', '=', userId)
      : query.where('vehicleId', '=', vehicleId);
  if (filter === 'withPulls') query = query.where(sql<boolean>`(summary->>'pullCount')::integer > 0`);
  if (cursor !== undefined) {
    const { startedAt, id } = parseCursor(cursor);
    query = query.where(sql<boolean>`(drives.started_at, drives.id) < (${startedAt}, ${id})`);
  }

  // The extra row tells whether another page follows.
  const rows = await query.limit(limit + 1).execute();
  const drives = rows.slice(0, limit).map((drive) => redactDrive(drive, access));
  const lastDrive = drives.at(-1);
  return {
    drives,
    nextCursor: rows.length > limit && lastDrive !== undefined ? formatCursor(lastDrive) : null,
  };
}

export async function readDriveDetail(database: Database, access: DriveAccess): Promise<DriveDetail> {
  const { driveId, role, includeRoute } = access;
  const [{ overview, ...drive }, alertEvents] = await Promise.all([
    database
      .selectFrom('drives')
      .leftJoin('vehicles', 'vehicles.id', 'drives.vehicleId')
      .select([...LISTED_DRIVE_COLUMNS, 'overview'])
      .where('drives.id', '=', driveId)
      .where('overview', 'is not', null)
      .$narrowType<{ overview: NotNull }>()
      .executeTakeFirstOrThrow(createNotFoundError),
    database
      .selectFrom('alertEvents')
      .select(['id', 'channel', 'value', 'threshold', 'at', 'elapsedMs'])
      .where('driveId', '=', driveId)
      .orderBy('elapsedMs')
      .orderBy('id')
      .execute(),
  ]);
  return {
    drive: redactDrive(drive, access),
    overview: includeRoute ? overview : removeRouteFromOverview(overview),
    alertEvents,
    role,
    includeRoute,
  };
}

export async function readChunks(
  database: Database,
  { driveId, includeRoute }: DriveAccess,
  { firstChunkIndex, chunkCount }: ChunkRange,
): Promise<SampleChunk[]> {
  const rows = await database
    .selectFrom('driveSamples')
    .select('gzippedChunk')
    .where('driveId', '=', driveId)
    .where('chunkIndex', '>=', firstChunkIndex)
    .where('chunkIndex', '<', firstChunkIndex + chunkCount)
    .orderBy('chunkIndex')
    .execute();
  const chunks = await Promise.all(rows.map(({ gzippedChunk }) => decodeChunk(gzippedChunk)));
  return includeRoute ? chunks : chunks.map(removeRouteFromChunk);
}
