import { ApiError, isTransientError } from '@engine-telemetry/core/api/apiErrors';

/** Returns the text of a server that refused the request, or null when the request failed in another way. */
export function getRefusalText(error: unknown): string | null {
  return error instanceof ApiError && error.status < 500 ? error.message : null;
}

/** Returns the next step after a failure that is not a refusal. */
export function getRetryAdvice(error: unknown): string {
  if (error instanceof ApiError) return 'The server has a problem. Try again in a few minutes.';
  if (isTransientError(error)) return 'Check your connection and try again.';
  return 'Check that this phone has free storage and try again.';
}

/** `failureTitle` names what failed, such as "Can't sign in right now". */
export function describeRequestError(error: unknown, failureTitle: string): string {
  return getRefusalText(error) ?? `${failureTitle}. ${getRetryAdvice(error)}`;
}

export function isFieldError(error: unknown, field: string): error is ApiError {
  return error instanceof ApiError && error.field === field;
}
