import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { ErrorResponse } from '@engine-telemetry/core/api/endpoint';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/databaseErrors';
import { createNotFoundError } from './httpErrors';

const UNAVAILABLE_RETRY_DELAY_MS = 5_000;

/** Messages of Fastify and PostgreSQL can quote the URL or the body, so none is passed on. */
function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  // The referenced row was deleted after the request had checked it.
  if (isForeignKeyViolation(error)) return createNotFoundError();
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `The server accepts at most ${request.routeOptions.bodyLimit / 1_024} KiB in this request.`;
    return new ApiError({ status, message, field: 'body' });
  }
  if (status < 500) return new ApiError({ status, message: 'The server cannot read this request.' });
  if (isDatabaseUnavailable(error)) {
    const message = 'The server is unavailable right now. Try again in a moment.';
    return new ApiError({ status: 503, message, retryAfterMs: UNAVAILABLE_RETRY_DELAY_MS });
  }
  return new ApiError({ status: 500, message: 'Something went wrong on the server. Try again in a moment.' });
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, message, field, retryAfterMs } =
    error instanceof ApiError ? error : convertError(error, request);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterMs !== null) reply.header('Retry-After', Math.ceil(retryAfterMs / 1_000));

  const isNavigation = request.headers.accept?.includes('text/html') ?? false;
  const body: ErrorResponse = { error: { message, field } };
  reply.status(status).send(isNavigation ? message : body);
}
