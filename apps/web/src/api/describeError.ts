import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';

/** Returns the user-facing text for a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return "Can't reach the server. Check your connection and try again.";
  return 'Something went wrong. Try again in a moment.';
}
