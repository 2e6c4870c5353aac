import { ApiError } from '@engine-telemetry/core/api/apiErrors';

import { createHttpSharingApi } from '../../src/adapters/http/httpSharingApi';
import type { SharingApi } from '../../src/services/sharingApi';

/** Refuses every request, because links and invitations mean nothing without a server. Tests supply responses. */
export function createUnavailableSharingApi(): SharingApi {
  const message = 'Sharing needs the dev server. Start PostgreSQL and run "npm run dev" again.';
  return createHttpSharingApi({ sendRequest: () => Promise.reject(new ApiError({ status: 400, message })) });
}
