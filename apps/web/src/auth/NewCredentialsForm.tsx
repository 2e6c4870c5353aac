import {
  codeConfirmationSchema,
  MIN_PASSWORD_LENGTH,
  type Credentials,
} from '@engine-telemetry/core/api/authEndpoints';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useApiForm } from '../api/useApiForm';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { TextField } from '../ui/TextField';

const newCredentialsSchema = v.omit(codeConfirmationSchema, ['code']);

interface NewCredentialsFormProps {
  passwordLabel: string;
  defaultValues: Credentials;
  submitValues: (credentials: Credentials) => Promise<void>;
}

export function NewCredentialsForm({ passwordLabel, ...formOptions }: NewCredentialsFormProps): ReactNode {
  const {
    formProps,
    register,
    formState: { errors, isSubmitting },
  } = useApiForm({ schema: newCredentialsSchema, ...formOptions });

  return (
    <form {...formProps}>
      <TextField
        label="E-mail"
        type="email"
        autoComplete="username"
        error={errors.email?.message}
        {...register('email')}
      />
      <TextField
        label={passwordLabel}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        type="password"
        autoComplete="new-password"
        error={errors.password?.message}
        {...register('password')}
      />
      <ErrorText message={errors.root?.message} />
      <Button type="submit" variant="primary" isBusy={isSubmitting}>
        Send code
      </Button>
    </form>
  );
}
