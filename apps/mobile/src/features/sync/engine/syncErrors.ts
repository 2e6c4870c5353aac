import { ApiError, isTransientError, UnreadableResponseError } from '@engine-telemetry/core/api/apiErrors';

/** The user signed out or switched sync off, or the session expired, during a run. */
export class SyncCancelledError extends Error {
  override name = 'SyncCancelledError';
}

/** Returns whether the server would refuse the same request again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

export function getRetryAfterMs(error: unknown): number {
  const hasResponse = error instanceof ApiError || error instanceof UnreadableResponseError;
  return hasResponse ? (error.retryAfterMs ?? 0) : 0;
}
