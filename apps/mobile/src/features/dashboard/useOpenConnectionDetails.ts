import { router } from 'expo-router';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useParkedGuard } from '../parkedLock/useParkedGuard';

/** Returns a function that opens Connect while no connection is attempted, and Diagnostics otherwise. */
export function useOpenConnectionDetails(): () => void {
  const { connection } = useRuntime();
  const runIfParked = useParkedGuard();

  function openDetails(): void {
    if (connection.store.getState().status === 'idle') router.navigate('/connect');
    else router.navigate('/settings/diagnostics', { withAnchor: true });
  }

  return () => runIfParked(openDetails);
}
