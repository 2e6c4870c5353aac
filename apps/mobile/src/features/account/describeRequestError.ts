import { ApiError, isTransientError } from '@engine-telemetry/core/api/apiErrors';

/** Returns the server's own text, or the next step when the server sent none. */
export function getErrorAdvice(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (isTransientError(error)) return 'Check your connection and try again.';
  return 'Check that this phone has free storage and try again.';
}

/** `failureTitle` names what failed, such as "Can't sign in right now". The server's own text needs no title. */
export function describeRequestError(error: unknown, failureTitle: string): string {
  return error instanceof ApiError ? error.message : `${failureTitle}. ${getErrorAdvice(error)}`;
}

export function isFieldError(error: unknown, field: string): error is ApiError {
  return error instanceof ApiError && error.field === field;
}
