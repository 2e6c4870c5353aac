import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getActiveUserId, type AccountState } from './accountSession';

export function useAccount(): AccountState {
  return useStore(useRuntime().accountSession.store);
}

/** Also true while the session is expired. */
export function useIsSignedIn(): boolean {
  return useAccount().user !== null;
}

/** Returns null while the user is signed out or the session is expired. */
export function useActiveUserId(): string | null {
  return getActiveUserId(useAccount());
}
