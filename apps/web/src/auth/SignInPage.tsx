import { cookieAuthEndpoints, credentialsSchema } from '@engine-telemetry/core/api/authEndpoints';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { apiClient } from '../api/apiClient';
import { useApiForm } from '../api/useApiForm';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Notice } from '../ui/Notice';
import text from '../ui/text.module.css';
import { TextField } from '../ui/TextField';
import { AuthLayout } from './AuthLayout';
import { startSession } from './startSession';
import { useSession } from './useSession';

export function SignInPage(): ReactNode {
  const hasExpired = useSession((session) => session.hasExpired);
  const {
    formProps,
    register,
    formState: { errors, isSubmitting },
  } = useApiForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    submitValues: (body) => apiClient.sendRequest(cookieAuthEndpoints.signIn, { body }).then(startSession),
  });

  return (
    <AuthLayout title="Sign in" subtitle="Use the same account as in the phone app.">
      {hasExpired && <Notice title="You were signed out" detail="Sign in again to carry on." />}
      <form {...formProps}>
        <TextField
          label="E-mail"
          type="email"
          autoComplete="username"
          error={errors.email?.message}
          {...register('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          error={errors.password?.message}
          {...register('password')}
        />
        <ErrorText message={errors.root?.message} />
        <Button type="submit" variant="primary" isBusy={isSubmitting}>
          Sign in
        </Button>
      </form>
      <p>
        <Link href={`/reset-password${location.search}`}>Forgot your password?</Link>
      </p>
      <p className={text.secondary}>
        Invited to see a car? <Link href={`/sign-up${location.search}`}>Create an account</Link>
      </p>
    </AuthLayout>
  );
}
