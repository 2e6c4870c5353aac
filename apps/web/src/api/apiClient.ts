import { createApiClient } from '@engine-telemetry/core/api/apiClient';

/** Requests go to the page's own origin, and the browser attaches the session cookie. */
export const apiClient = createApiClient({
  baseUrl: '',
  fetch,
  createTimeoutSignal: (timeoutMs: number) => AbortSignal.timeout(timeoutMs),
});
