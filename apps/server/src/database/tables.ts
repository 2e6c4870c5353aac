/** Row types. Names are camelCase here and snake_case in PostgreSQL. JSON columns are written as text. */
import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { Grant, ShareLink } from '@engine-telemetry/core/api/sharingEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import type { DriveSummary } from '@engine-telemetry/core/drives/driveSummary';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export type CodePurpose = 'signUp' | 'passwordReset';
export type SyncedTableName = 'vehicles' | 'drives';

export interface Tables {
  users: { id: Generated<string>; email: string; passwordHash: string; createdAt: number };
  sessions: { tokenHash: Buffer; userId: string; expiresAt: number };
  verificationCodes: {
    email: string;
    purpose: CodePurpose;
    codeHash: string;
    attemptCount: number;
    expiresAt: number;
  };
  rateLimits: { name: string; subjectHash: Buffer; requestCount: number; expiresAt: number };
  vehicles: Vehicle & { ownerId: string };
  drives: Omit<Drive, 'summary'> & {
    ownerId: string;
    summary: JSONColumnType<DriveSummary>;
    /** Written when the upload completes. */
    overview: JSONColumnType<DriveOverview | null, never, string | null>;
    isUploadComplete: GeneratedAlways<boolean>;
  };
  driveSamples: {
    driveId: string;
    chunkIndex: number;
    sampleCount: number;
    gzippedChunk: Buffer;
  };
  alertEvents: AlertEvent & { driveId: string };
  tombstones: { ownerId: string; tableName: SyncedTableName; id: string };
  accessGrants: Omit<Grant, 'id'> & { id: Generated<string>; granteeId: string | null };
  shareLinks: Omit<ShareLink, 'id'> & {
    id: Generated<string>;
    tokenHash: Buffer;
    revoked: Generated<boolean>;
  };
}
