/**
 * Parses plain and gzipped JSON bodies. A route's body limit applies both before and after decompression.
 * `@fastify/compress` would discard the compressed bytes, which `putChunk` stores, and its streams slow uploads.
 */
import { gunzipSync } from 'node:zlib';

import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';

/** Synchronous, because it is quicker than the parsing that follows and than a round trip to the thread pool. */
function gunzipBody(body: Buffer, bodyLimit: number): Buffer {
  try {
    return gunzipSync(body, { maxOutputLength: bodyLimit });
  } catch (error) {
    const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
    throw isTooLarge ? errorCodes.FST_ERR_CTP_BODY_TOO_LARGE() : errorCodes.FST_ERR_CTP_INVALID_JSON_BODY();
  }
}

function decodeBody(request: FastifyRequest, body: Buffer): string {
  const encoding = request.headers['content-encoding'] ?? 'identity';
  if (encoding === 'identity') return body.toString();
  if (encoding !== 'gzip') throw errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
  request.setDecorator('gzippedBody', body);
  return gunzipBody(body, request.routeOptions.bodyLimit).toString();
}

export function registerJsonBodyParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('gzippedBody', null);
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body: Buffer, done) => {
    let json: string;
    try {
      json = decodeBody(request, body);
    } catch (error) {
      return done(error as Error);
    }
    return parseJson(request, json, done);
  });
}

/** Returns the bytes that `request.body` was decompressed from, or null when it was not compressed. */
export function getGzippedBody(request: FastifyRequest): Buffer | null {
  return request.getDecorator('gzippedBody');
}
