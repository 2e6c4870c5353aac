import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { NewPasswordFlow } from './NewPasswordFlow';

export function ResetPasswordScreen(): ReactNode {
  const { authClient } = useServices();
  const { accountSession } = useRuntime();
  return (
    <NewPasswordFlow
      title="Reset password"
      icon={KeyRound}
      heading="Choose a new password"
      message="If this address has an account, we'll e-mail it a code. Your other devices are then signed out."
      passwordLabel="New password"
      sendCode={authClient.sendPasswordResetCode}
      confirmCode={accountSession.resetPassword}
    />
  );
}
