/** The server embeds this JSON in the web dashboard's HTML, so that the first render needs no request. */
import * as v from 'valibot';

import { userSchema } from './authEndpoints';
import { driveDetailSchema } from './driveEndpoints';

/** The id of the `<script type="application/json">` element that holds the page data. */
export const PAGE_DATA_ELEMENT_ID = 'page-data';

/** `url` is a Leaflet URL template, and `attribution` is plain text. */
const mapTilesSchema = v.object({ url: v.string(), attribution: v.string() });

export const pageDataSchema = v.object({
  /** Null when the server has no tile URL. */
  mapTiles: v.nullable(mapTilesSchema),
  /** The user of the session cookie. */
  user: v.nullable(userSchema),
  /** The drive of `GET /s/:token`. Null on other pages, and for an unknown, expired or revoked token. */
  linkedDrive: v.nullable(driveDetailSchema),
});

export type MapTiles = v.InferOutput<typeof mapTilesSchema>;
export type PageData = v.InferOutput<typeof pageDataSchema>;
