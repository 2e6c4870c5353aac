import { CODE_LENGTH, type Credentials } from '@engine-telemetry/core/api/authEndpoints';
import { useState, type ReactNode } from 'react';
import { Link } from 'wouter';

import { apiClient } from '../api/apiClient';
import { AuthLayout } from './AuthLayout';
import type { CodeFlow } from './codeFlows';
import { CodeForm } from './CodeForm';
import { NewCredentialsForm } from './NewCredentialsForm';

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
      <NewCredentialsForm
        passwordLabel={flow.passwordLabel}
        defaultValues={credentials}
        submitValues={sendCode}
      />
      <p>
        <Link href={`/sign-in${location.search}`}>Back to sign in</Link>
      </p>
    </AuthLayout>
  );
}
