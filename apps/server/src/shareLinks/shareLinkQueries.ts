import type { ShareLink, ShareLinkRequest } from '@engine-telemetry/core/api/sharingEndpoints';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/database';
import type { DriveAccess } from '../drives/driveAccess';
import { DAY_MS } from '../durations';
import { createNotFoundError } from '../http/httpErrors';
import { generateToken, hashToken } from '../tokens';

export const LINK_UNAVAILABLE_TEXT = 'Link no longer available';

const SHARE_LINK_COLUMNS = ['id', 'driveId', 'includeRoute', 'createdAt', 'expiresAt'] as const;

function isLinkActive(nowEpochMs: number): RawBuilder<boolean> {
  return sql`(NOT revoked AND (expires_at IS NULL OR expires_at > ${nowEpochMs}))`;
}

/** Returns null alike for an unknown, an expired and a revoked token. */
export async function findLinkAccess(
  database: Database,
  token: string,
  nowEpochMs: number,
): Promise<DriveAccess | null> {
  const link = await database
    .selectFrom('shareLinks')
    .select(['driveId', 'includeRoute'])
    .where('tokenHash', '=', hashToken(token))
    .where(isLinkActive(nowEpochMs))
    .executeTakeFirst();
  return link === undefined ? null : { ...link, role: 'linkHolder' };
}

export function listActiveShareLinks(
  database: Database,
  driveId: string,
  nowEpochMs: number,
): Promise<ShareLink[]> {
  return database
    .selectFrom('shareLinks')
    .select(SHARE_LINK_COLUMNS)
    .where('driveId', '=', driveId)
    .where(isLinkActive(nowEpochMs))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function insertShareLink(
  database: Database,
  { driveId, expiresInDays, includeRoute }: ShareLinkRequest & { driveId: string },
  nowEpochMs: number,
): Promise<{ shareLink: ShareLink; token: string }> {
  const token = generateToken();
  const expiresAt = expiresInDays === null ? null : nowEpochMs + expiresInDays * DAY_MS;
  const shareLink = await database
    .insertInto('shareLinks')
    .values({ driveId, tokenHash: hashToken(token), includeRoute, createdAt: nowEpochMs, expiresAt })
    .returning(SHARE_LINK_COLUMNS)
    .executeTakeFirstOrThrow();
  return { shareLink, token };
}

/** Throws a 404 error unless `ownerId` owns the link's drive. */
export async function revokeShareLink(
  database: Database,
  ownerId: string,
  shareLinkId: string,
): Promise<void> {
  await database
    .updateTable('shareLinks')
    .set({ revoked: true })
    .where('id', '=', shareLinkId)
    .where('driveId', 'in', database.selectFrom('drives').select('id').where('ownerId', '=', ownerId))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
