import type { User } from '@engine-telemetry/core/api/authEndpoints';
import { create } from 'zustand';

import { pageData } from '../api/pageData';

interface SessionState {
  user: User | null;
  /** The server ended the session while the dashboard was open. */
  hasExpired: boolean;
}

export const useSession = create<SessionState>()(() => ({ user: pageData.user, hasExpired: false }));
