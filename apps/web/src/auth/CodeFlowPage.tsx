import {
  CODE_LENGTH,
  codeConfirmationSchema,
  MIN_PASSWORD_LENGTH,
  type Credentials,
} from '@engine-telemetry/core/api/authEndpoints';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Link } from 'wouter';

import { apiClient } from '../api/apiClient';
import { ApiForm } from '../forms/ApiForm';
import { FormTextField } from '../forms/FormFields';
import { AuthLayout } from './AuthLayout';
import type { CodeFlow } from './codeFlows';
import { CodeForm } from './CodeForm';

const newCredentialsSchema = v.omit(codeConfirmationSchema, ['code']);

export function CodeFlowPage({ flow }: { flow: CodeFlow }): ReactNode {
  const [credentials, setCredentials] = useState<Credentials>({ email: '', password: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(submittedCredentials: Credentials): Promise<void> {
    await apiClient.sendRequest(flow.codeEndpoint, { body: { email: submittedCredentials.email } });
    setCredentials(submittedCredentials);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <AuthLayout
        title="Check your e-mail"
        subtitle={`Enter the ${CODE_LENGTH}-digit code sent to ${credentials.email}.`}
      >
        <CodeForm
          flow={flow}
          credentials={credentials}
          resendCode={() => sendCode(credentials)}
          onBack={() => setIsCodeSent(false)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={flow.title} subtitle={flow.subtitle}>
      <ApiForm
        schema={newCredentialsSchema}
        defaultValues={credentials}
        submitLabel="Send code"
        submitValues={sendCode}
      >
        <FormTextField name="email" label="E-mail" type="email" autoComplete="username" />
        <FormTextField
          name="password"
          label={flow.passwordLabel}
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          type="password"
          autoComplete="new-password"
        />
      </ApiForm>
      <p>
        <Link href={`/sign-in${location.search}`}>Back to sign in</Link>
      </p>
    </AuthLayout>
  );
}
