import {
  codeConfirmationSchema,
  type CodeConfirmation,
  type Credentials,
} from '@engine-telemetry/core/api/authEndpoints';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '../../../ui/Button';
import { RequestErrorNotice } from '../RequestErrorNotice';
import { AccountFormScreen } from './AccountFormScreen';
import { CodeStep } from './CodeStep';
import { CredentialFields } from './CredentialFields';

const newCredentialsSchema = v.omit(codeConfirmationSchema, ['code']);

interface NewPasswordFlowProps {
  title: string;
  icon: LucideIcon;
  heading: string;
  message: string;
  passwordLabel: string;
  sendCode: (email: string) => Promise<void>;
  confirmCode: (confirmation: CodeConfirmation) => Promise<void>;
}

/** The two steps of sign-up and password reset: choose a password, then prove the address with a code. */
export function NewPasswordFlow({
  passwordLabel,
  sendCode,
  confirmCode,
  ...screenProps
}: NewPasswordFlowProps): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: valibotResolver(newCredentialsSchema),
    defaultValues: { email, password: '' },
  });
  const codeRequest = useMutation({ mutationFn: (credentials: Credentials) => sendCode(credentials.email) });

  function submitForm(): void {
    if (codeRequest.isPending) return;
    void form.handleSubmit((credentials) => codeRequest.mutate(credentials))();
  }

  if (codeRequest.isSuccess) {
    const credentials = codeRequest.variables;
    return (
      <CodeStep
        title={screenProps.title}
        email={credentials.email}
        confirmCode={(code) => confirmCode({ ...credentials, code })}
        resendCode={() => sendCode(credentials.email)}
        onBack={codeRequest.reset}
      />
    );
  }
  return (
    <AccountFormScreen {...screenProps}>
      <CredentialFields form={form} passwordLabel={passwordLabel} passwordKind="new" onSubmit={submitForm} />
      <RequestErrorNotice title="Can't send a code right now" error={codeRequest.error} />
      <Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />
    </AccountFormScreen>
  );
}
