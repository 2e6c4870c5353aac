/** What the phone and the web dashboard say about share links, grants and shared vehicles. */
import type { Grant, SharedVehicle, ShareLink, ShareLinkRequest } from '../api/sharingEndpoints';
import { formatDate, formatDayInline, formatTimeOfDay } from '../format/dates';
import { formatCount } from '../format/numbers';

export const LINK_EXPIRY_OPTIONS: readonly { value: ShareLinkRequest['expiresInDays']; label: string }[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Never' },
];

/** "Created today 15:02" and "Expires 7 February · with route" */
export function describeShareLink(
  { createdAt, expiresAt, includeRoute }: Omit<ShareLink, 'id' | 'driveId'>,
  nowEpochMs: number,
): { title: string; detail: string } {
  const expiryText = expiresAt === null ? 'Never expires' : `Expires ${formatDate(expiresAt, nowEpochMs)}`;
  return {
    title: `Created ${formatDayInline(createdAt, nowEpochMs)} ${formatTimeOfDay(createdAt)}`,
    detail: `${expiryText} · ${includeRoute ? 'with route' : 'no route'}`,
  };
}

/** "Active since 3 January · with routes" */
export function describeGrant(
  { status, createdAt, includeRoute }: Pick<Grant, 'status' | 'createdAt' | 'includeRoute'>,
  nowEpochMs: number,
): string {
  if (status === 'revoked') return 'Access revoked';
  const statusText = `${status === 'active' ? 'Active since' : 'Invited'} ${formatDayInline(createdAt, nowEpochMs)}`;
  return includeRoute ? `${statusText} · with routes` : statusText;
}

/** "12 drives · latest yesterday" */
export function describeVehicleActivity(
  { driveCount, lastDriveAt }: Pick<SharedVehicle, 'driveCount' | 'lastDriveAt'>,
  nowEpochMs: number,
): string {
  if (lastDriveAt === null) return 'No drives yet';
  return `${formatCount(driveCount, 'drive')} · latest ${formatDayInline(lastDriveAt, nowEpochMs)}`;
}
