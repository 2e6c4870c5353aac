import { cookieAuthEndpoints, credentialsSchema } from '@engine-telemetry/core/api/authEndpoints';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { apiClient } from '../api/apiClient';
import { ApiForm } from '../forms/ApiForm';
import { FormTextField } from '../forms/FormFields';
import { Notice } from '../ui/Notice';
import text from '../ui/text.module.css';
import { AuthLayout } from './AuthLayout';
import { startSession } from './startSession';
import { useSession } from './useSession';

export function SignInPage(): ReactNode {
  const hasExpired = useSession((session) => session.hasExpired);

  return (
    <AuthLayout title="Sign in" subtitle="Use the same account as in the phone app.">
      {hasExpired && <Notice title="You were signed out" detail="Sign in again to carry on." />}
      <ApiForm
        schema={credentialsSchema}
        defaultValues={{ email: '', password: '' }}
        submitLabel="Sign in"
        submitValues={(body) =>
          apiClient.sendRequest(cookieAuthEndpoints.signIn, { body }).then(startSession)
        }
      >
        <FormTextField name="email" label="E-mail" type="email" autoComplete="username" />
        <FormTextField name="password" label="Password" type="password" autoComplete="current-password" />
      </ApiForm>
      <p>
        <Link href={`/reset-password${location.search}`}>Forgot your password?</Link>
      </p>
      <p className={text.secondary}>
        Invited to see a car? <Link href={`/sign-up${location.search}`}>Create an account</Link>
      </p>
    </AuthLayout>
  );
}
