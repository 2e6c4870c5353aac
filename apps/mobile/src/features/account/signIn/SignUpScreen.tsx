import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { NewPasswordFlow } from './NewPasswordFlow';

export function SignUpScreen(): ReactNode {
  const { authClient } = useServices();
  const { accountSession } = useRuntime();
  return (
    <NewPasswordFlow
      title="Create account"
      icon={UserRoundPlus}
      heading="Choose your sign-in"
      message="We'll e-mail you a code to confirm your address."
      passwordLabel="Password"
      sendCode={authClient.sendSignUpCode}
      confirmCode={accountSession.signUp}
    />
  );
}
