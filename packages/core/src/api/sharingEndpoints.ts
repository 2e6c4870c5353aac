import * as v from 'valibot';

import { vehicleSchema } from '../vehicles/vehicle';
import { emailSchema } from './authEndpoints';
import { noContentSchema, type Endpoint } from './endpoint';
import { epochMsSchema, idSchema } from './fields';
import { driveParamsSchema, vehicleParamsSchema } from './urlFields';

const vehicleActivityEntries = {
  ...vehicleSchema.entries,
  driveCount: v.number(),
  lastDriveAt: v.nullable(epochMsSchema),
};

/** `granteeCount` counts the invited and the active grants. */
const ownedVehicleSchema = v.object({ ...vehicleActivityEntries, granteeCount: v.number() });

const sharedVehicleSchema = v.object({
  ...vehicleActivityEntries,
  ownerEmail: v.string(),
  includeRoute: v.boolean(),
});

export const grantRequestSchema = v.object({
  email: emailSchema,
  includeRoute: v.optional(v.boolean(), false),
});

/** A grant is `invited` until its grantee lists their shared vehicles, so it never reveals who has an account. */
const grantSchema = v.object({
  id: idSchema,
  vehicleId: idSchema,
  granteeEmail: v.string(),
  status: v.picklist(['invited', 'active', 'revoked']),
  includeRoute: v.boolean(),
  createdAt: epochMsSchema,
});

const shareLinkRequestSchema = v.object({
  /** Null for a link that never expires. */
  expiresInDays: v.nullable(v.picklist([7, 30])),
  includeRoute: v.optional(v.boolean(), false),
});

const shareLinkSchema = v.object({
  id: idSchema,
  driveId: idSchema,
  includeRoute: v.boolean(),
  createdAt: epochMsSchema,
  expiresAt: v.nullable(epochMsSchema),
});

/** The server stores only the token's hash, so `url` is returned once. */
const createdShareLinkSchema = v.object({ ...shareLinkSchema.entries, url: v.string() });

export type OwnedVehicle = v.InferOutput<typeof ownedVehicleSchema>;
export type SharedVehicle = v.InferOutput<typeof sharedVehicleSchema>;
export type GrantRequest = v.InferOutput<typeof grantRequestSchema>;
export type Grant = v.InferOutput<typeof grantSchema>;
export type ShareLinkRequest = v.InferOutput<typeof shareLinkRequestSchema>;
export type ShareLink = v.InferOutput<typeof shareLinkSchema>;
export type CreatedShareLink = v.InferOutput<typeof createdShareLinkSchema>;

export const sharingEndpoints = {
  listOwnedVehicles: {
    method: 'GET',
    path: '/api/vehicles',
    response: v.object({ vehicles: v.array(ownedVehicleSchema) }),
  },
  listSharedVehicles: {
    method: 'GET',
    path: '/api/shared-vehicles',
    response: v.object({ vehicles: v.array(sharedVehicleSchema) }),
  },
  listGrants: {
    method: 'GET',
    path: '/api/vehicles/:vehicleId/grants',
    params: vehicleParamsSchema,
    response: v.object({ grants: v.array(grantSchema) }),
  },
  createGrant: {
    method: 'POST',
    path: '/api/vehicles/:vehicleId/grants',
    params: vehicleParamsSchema,
    body: grantRequestSchema,
    response: grantSchema,
  },
  revokeGrant: {
    method: 'DELETE',
    path: '/api/grants/:grantId',
    params: v.object({ grantId: idSchema }),
    response: noContentSchema,
  },
  listShareLinks: {
    method: 'GET',
    path: '/api/drives/:driveId/share-links',
    params: driveParamsSchema,
    response: v.object({ shareLinks: v.array(shareLinkSchema) }),
  },
  createShareLink: {
    method: 'POST',
    path: '/api/drives/:driveId/share-links',
    params: driveParamsSchema,
    body: shareLinkRequestSchema,
    response: createdShareLinkSchema,
  },
  revokeShareLink: {
    method: 'DELETE',
    path: '/api/share-links/:shareLinkId',
    params: v.object({ shareLinkId: idSchema }),
    response: noContentSchema,
  },
} satisfies Record<string, Endpoint>;
