import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';

import { StateView } from '../../ui/StateView';
import { closeDriveDetail, openSignIn } from '../account/accountNavigation';
import { useAccount } from '../account/useAccount';

function closeAndOpenSignIn(): void {
  closeDriveDetail();
  openSignIn();
}

/** Replaces a sharing screen that is still open, or is opened by a deep link, without a valid sign-in. */
export function SignInRequiredView(): ReactNode {
  const { isSessionExpired } = useAccount();
  return (
    <StateView
      icon={LogIn}
      title={isSessionExpired ? 'Your sign-in has expired' : 'You are signed out'}
      message="Sign in to share your vehicles and to see those shared with you."
      action={{ label: 'Sign in', onPress: closeAndOpenSignIn }}
    />
  );
}
