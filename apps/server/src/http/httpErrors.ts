import { ApiError } from '@engine-telemetry/core/api/apiErrors';

/** A row that the user may not read gets the same response as one that does not exist. */
export function createNotFoundError(): ApiError {
  return new ApiError({
    status: 404,
    message: 'This has been deleted, or your account has no access to it.',
  });
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError({ status: 401, message: 'Your sign-in has expired. Sign in again.' });
}

/** Returns the message for an invalid value that no form field holds. */
export function formatRefusal(field: string, requirement: string): string {
  return `The server refused ${field}: ${requirement}.`;
}
