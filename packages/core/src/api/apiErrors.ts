/** The request got no complete response. The server may or may not have processed it. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class RequestTimeoutError extends NetworkError {
  override name = 'RequestTimeoutError';
}

/** The body is not what the API sends with this status, as from a captive portal or a proxy. */
export class UnreadableResponseError extends Error {
  override name = 'UnreadableResponseError';
  readonly status: number;
  readonly retryAfterMs: number | null;

  constructor(details: { status: number; retryAfterMs: number | null; cause?: unknown }) {
    super(`The body of a response with status ${details.status} does not match its schema`, {
      cause: details.cause,
    });
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
  }
}

/** The server answered with its error body. `message` is user-facing. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly field: string | null;
  readonly retryAfterMs: number | null;

  constructor(details: {
    status: number;
    message: string;
    field?: string | null;
    retryAfterMs?: number | null;
  }) {
    super(details.message);
    this.status = details.status;
    this.field = details.field ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 408 || error.status === 429 || error.status >= 500;
  return error instanceof NetworkError || error instanceof UnreadableResponseError;
}
