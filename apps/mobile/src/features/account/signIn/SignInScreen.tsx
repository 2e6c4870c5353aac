import { credentialsSchema } from '@engine-telemetry/core/api/authEndpoints';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { TextButton } from '../../../ui/TextButton';
import { finishSignIn } from '../accountNavigation';
import { isFieldError } from '../describeRequestError';
import { RequestErrorNotice } from '../RequestErrorNotice';
import { useAccount } from '../useAccount';
import { AccountFormScreen } from './AccountFormScreen';
import { CredentialFields } from './CredentialFields';

export function SignInScreen(): ReactNode {
  const { accountSession } = useRuntime();
  const { user } = useAccount();
  const form = useForm({
    resolver: valibotResolver(credentialsSchema),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: accountSession.signIn,
    onError(error) {
      if (isFieldError(error, 'password')) form.setError('password', { message: error.message });
    },
  });

  function submitForm(): void {
    if (signIn.isPending) return;
    void form.handleSubmit((credentials) => signIn.mutate(credentials, { onSuccess: finishSignIn }))();
  }

  function openWithEmail(pathname: string): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <AccountFormScreen
      title="Sign in"
      icon={LogIn}
      heading="Welcome back"
      message="Your vehicles and drives come to this phone."
      links={
        <>
          <TextButton
            label="Forgot password?"
            onPress={() => openWithEmail('/settings/account/reset-password')}
          />
          <TextButton label="Create an account" onPress={() => openWithEmail('/settings/account/sign-up')} />
        </>
      }
    >
      <CredentialFields form={form} passwordLabel="Password" passwordKind="current" onSubmit={submitForm} />
      <RequestErrorNotice title="Can't sign in right now" error={signIn.error} excludedField="password" />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
    </AccountFormScreen>
  );
}
