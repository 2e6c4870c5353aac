import * as v from 'valibot';

import { alertEventSchema } from '../alerts/alertEvent';
import { driveSchema } from '../drives/drive';
import { driveOverviewSchema } from '../drives/driveOverview';
import { sampleChunkSchema } from '../drives/sampleChunk';
import { MAX_CHUNK_COUNT } from '../drives/sampleTiming';
import type { Endpoint } from './endpoint';
import { idSchema } from './fields';
import { createUrlIntegerSchema, driveParamsSchema, shareTokenParamsSchema } from './urlFields';

const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_CHUNKS_PER_REQUEST = 30;

const listedDriveSchema = v.object({ ...driveSchema.entries, vehicleName: v.nullable(v.string()) });

const driveListQuerySchema = v.object({
  /** An own or a granted vehicle. Without it, the list holds all of the user's own drives. */
  vehicleId: v.optional(idSchema),
  filter: v.optional(v.picklist(['withPulls'])),
  /** The `nextCursor` of the previous page. */
  cursor: v.optional(v.string()),
  limit: v.optional(createUrlIntegerSchema(1, MAX_PAGE_SIZE), DEFAULT_PAGE_SIZE),
});

const drivePageSchema = v.object({ drives: v.array(listedDriveSchema), nextCursor: v.nullable(v.string()) });

export const driveDetailSchema = v.object({
  drive: listedDriveSchema,
  overview: driveOverviewSchema,
  alertEvents: v.array(alertEventSchema),
  role: v.picklist(['owner', 'grantee', 'linkHolder']),
  /** False when the owner withholds the route. No response for the drive then holds a coordinate. */
  includeRoute: v.boolean(),
});

const chunkRangeSchema = v.object({
  firstChunkIndex: createUrlIntegerSchema(0, MAX_CHUNK_COUNT - 1),
  chunkCount: createUrlIntegerSchema(1, MAX_CHUNKS_PER_REQUEST),
});

/** Holds fewer than `chunkCount` entries when the range passes the end of the drive. */
const chunkListSchema = v.object({ chunks: v.array(sampleChunkSchema) });

export type ListedDrive = v.InferOutput<typeof listedDriveSchema>;
export type DriveListQuery = v.InferOutput<typeof driveListQuerySchema>;
export type DrivePage = v.InferOutput<typeof drivePageSchema>;
export type DriveDetail = v.InferOutput<typeof driveDetailSchema>;
export type ChunkRange = v.InferOutput<typeof chunkRangeSchema>;

export const driveEndpoints = {
  listDrives: { method: 'GET', path: '/api/drives', query: driveListQuerySchema, response: drivePageSchema },
  getDrive: {
    method: 'GET',
    path: '/api/drives/:driveId',
    params: driveParamsSchema,
    response: driveDetailSchema,
  },
  getChunks: {
    method: 'GET',
    path: '/api/drives/:driveId/chunks',
    params: driveParamsSchema,
    query: chunkRangeSchema,
    response: chunkListSchema,
  },
  getLinkedDrive: {
    method: 'GET',
    path: '/api/links/:token',
    params: shareTokenParamsSchema,
    response: driveDetailSchema,
  },
  getLinkedChunks: {
    method: 'GET',
    path: '/api/links/:token/chunks',
    params: shareTokenParamsSchema,
    query: chunkRangeSchema,
    response: chunkListSchema,
  },
} satisfies Record<string, Endpoint>;
