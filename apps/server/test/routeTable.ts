import { authEndpoints, cookieAuthEndpoints } from '@engine-telemetry/core/api/authEndpoints';
import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import type { Endpoint } from '@engine-telemetry/core/api/endpoint';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';

export const ENDPOINTS = {
  ...authEndpoints,
  signUpWithCookie: cookieAuthEndpoints.signUp,
  signInWithCookie: cookieAuthEndpoints.signIn,
  resetPasswordWithCookie: cookieAuthEndpoints.resetPassword,
  ...syncEndpoints,
  ...driveEndpoints,
  ...sharingEndpoints,
  getSharePage: { method: 'GET', path: '/s/:token' },
  getDashboardPage: { method: 'GET', path: '/drives/:driveId' },
  getHealth: { method: 'GET', path: '/health' },
} satisfies Record<string, Pick<Endpoint, 'method' | 'path'>>;

export type EndpointName = keyof typeof ENDPOINTS;

/** Only the link holder knows the share token, and also presents it as a session token. */
export const ROLES = [
  'owner',
  'activeGrantee',
  'invitedGrantee',
  'revokedGrantee',
  'otherUser',
  'linkHolder',
  'signedOut',
] as const;

export type Role = (typeof ROLES)[number];

const PUBLIC_READ = [200, 200, 200, 200, 200, 200, 200];
const PUBLIC_WRITE = [204, 204, 204, 204, 204, 204, 204];
/** A session does not replace the owner's password or code. */
const SECRET_REQUIRED = [403, 403, 403, 403, 403, 403, 403];
const OWN_DATA_READ = [200, 200, 200, 200, 200, 401, 401];

/** The status for each of `ROLES`, in order, when the request names the owner's rows. */
export const EXPECTED_STATUSES: Record<EndpointName, number[]> = {
  getHealth: PUBLIC_READ,
  getDashboardPage: PUBLIC_READ,
  getAccount: OWN_DATA_READ,
  getSnapshot: OWN_DATA_READ,
  listOwnedVehicles: OWN_DATA_READ,
  listSharedVehicles: OWN_DATA_READ,
  listDrives: [200, 200, 404, 404, 404, 401, 401],
  getDrive: [200, 200, 404, 404, 404, 401, 401],
  getChunks: [200, 200, 404, 404, 404, 401, 401],
  getSharePage: [404, 404, 404, 404, 404, 200, 404],
  getLinkedDrive: [404, 404, 404, 404, 404, 200, 404],
  getLinkedChunks: [404, 404, 404, 404, 404, 200, 404],
  listGrants: [200, 404, 404, 404, 404, 401, 401],
  createGrant: [200, 404, 404, 404, 404, 401, 401],
  revokeGrant: [204, 404, 404, 404, 404, 401, 401],
  listShareLinks: [200, 404, 404, 404, 404, 401, 401],
  createShareLink: [200, 404, 404, 404, 404, 401, 401],
  revokeShareLink: [204, 404, 404, 404, 404, 401, 401],
  upsertVehicle: [200, 404, 404, 404, 404, 401, 401],
  deleteVehicle: [204, 404, 404, 404, 404, 401, 401],
  upsertDrive: [200, 404, 404, 404, 404, 401, 401],
  putChunk: [204, 404, 404, 404, 404, 401, 401],
  completeDrive: [204, 404, 404, 404, 404, 401, 401],
  deleteDrive: [204, 404, 404, 404, 404, 401, 401],
  sendSignUpCode: PUBLIC_WRITE,
  sendPasswordResetCode: PUBLIC_WRITE,
  signOut: PUBLIC_WRITE,
  signUp: SECRET_REQUIRED,
  signIn: SECRET_REQUIRED,
  resetPassword: SECRET_REQUIRED,
  signUpWithCookie: SECRET_REQUIRED,
  signInWithCookie: SECRET_REQUIRED,
  resetPasswordWithCookie: SECRET_REQUIRED,
  deleteAccount: [403, 403, 403, 403, 403, 401, 401],
};
