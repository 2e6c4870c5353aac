import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/Notice';
import { openSignIn } from './accountNavigation';
import { useAccount } from './useAccount';

/** `onNavigate` is called before the sign-in screen opens, so that a sheet can close. */
export function SessionExpiredNotice({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { isSessionExpired } = useAccount();
  if (!isSessionExpired) return null;

  function startSignIn(): void {
    onNavigate?.();
    openSignIn();
  }

  return (
    <Notice
      icon={KeyRound}
      tone="warning"
      title="Your sign-in has expired"
      message="Your drives are safe. Sync and sharing are paused."
      action={{ label: 'Sign in', onPress: startSignIn }}
    />
  );
}
