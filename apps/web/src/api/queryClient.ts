import { hasErrorStatus, isTransientError } from '@engine-telemetry/core/api/apiErrors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { useSession } from '../auth/useSession';

const MAX_RETRY_COUNT = 1;

function handleError(error: Error): void {
  if (hasErrorStatus(error, 401)) useSession.setState({ user: null, hasExpired: true });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  // By default, a request made offline waits without an error, which would look like a hang.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});
