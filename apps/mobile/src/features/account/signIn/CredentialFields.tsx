import { MIN_PASSWORD_LENGTH, type Credentials } from '@engine-telemetry/core/api/authEndpoints';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormField } from '../../../ui/FormField';
import { usePasswordInputProps } from '../usePasswordInputProps';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  passwordLabel: string;
  passwordKind: 'current' | 'new';
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  passwordLabel,
  passwordKind,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const passwordInputProps = usePasswordInputProps(passwordKind);
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        // iOS offers a saved password only beside a field of this type.
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label={passwordLabel}
        hint={passwordKind === 'new' ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
