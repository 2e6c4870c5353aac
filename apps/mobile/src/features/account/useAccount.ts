import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { AccountState } from './accountSession';

export function useAccount(): AccountState {
  return useStore(useRuntime().accountSession.store);
}
