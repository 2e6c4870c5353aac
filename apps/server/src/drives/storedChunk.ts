/** A chunk is stored as gzipped JSON: smaller than PostgreSQL's own compression, and what phones send anyway. */
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { sampleChunkSchema, type SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import * as v from 'valibot';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

export function encodeChunk(chunk: SampleChunk): Promise<Buffer> {
  return gzipAsync(JSON.stringify(chunk));
}

/** `gzippedJson` can be a client's own bytes, so the decoder drops a byte order mark and the schema unknown keys. */
export async function decodeChunk(gzippedJson: Buffer): Promise<SampleChunk> {
  const json = new TextDecoder().decode(await gunzipAsync(gzippedJson));
  return v.parse(sampleChunkSchema, JSON.parse(json));
}
