import type { User } from '@engine-telemetry/core/api/authEndpoints';

import { queryClient } from '../api/queryClient';
import { useSession } from './useSession';

export function startSession({ user }: { user: User }): void {
  // The cache can hold the data of another user whose session expired.
  queryClient.clear();
  useSession.setState({ user, hasExpired: false });
}
