import { accountDeletionSchema } from '@engine-telemetry/core/api/authEndpoints';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { FormField } from '../../../ui/FormField';
import { useShowToast } from '../../../ui/Toast';
import { isFieldError } from '../describeRequestError';
import { RequestErrorNotice } from '../RequestErrorNotice';
import { usePasswordInputProps } from '../usePasswordInputProps';

interface DeleteAccountFormProps {
  /** Null while it is unknown or changing, which disables the deletion. */
  onlineOnlyCount: number | null;
  /** Asks the server again, and resolves with the new `onlineOnlyCount`. */
  refetchCount: () => Promise<number | null>;
}

export function DeleteAccountForm({ onlineOnlyCount, refetchCount }: DeleteAccountFormProps): ReactNode {
  const { accountSession } = useRuntime();
  const showToast = useShowToast();
  const passwordInputProps = usePasswordInputProps('current');
  const [isLossWarningOpen, setIsLossWarningOpen] = useState(false);
  const form = useForm({ resolver: valibotResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const deletion = useMutation({
    mutationFn: accountSession.deleteAccount,
    onSuccess: () => showToast({ message: 'Account deleted', icon: Check }),
    onError(error) {
      if (isFieldError(error, 'password')) form.setError('password', { message: error.message });
    },
  });

  function deleteAccount(): void {
    setIsLossWarningOpen(false);
    deletion.mutate(form.getValues('password'));
  }

  /** Counts again first, because another phone may have uploaded a drive since this screen opened. */
  async function deleteOrWarn(): Promise<void> {
    const currentCount = await refetchCount();
    if (currentCount === 0) deleteAccount();
    else setIsLossWarningOpen(currentCount !== null);
  }

  return (
    <Card style={styles.form}>
      <FormField
        {...passwordInputProps}
        control={form.control}
        name="password"
        label="Password"
        hint="Deleting your account can't be undone."
        returnKeyType="done"
      />
      <RequestErrorNotice
        title="Can't delete your account right now"
        error={deletion.error}
        excludedField="password"
      />
      <Button
        label="Delete my account"
        variant="danger"
        disabled={onlineOnlyCount === null}
        isLoading={form.formState.isSubmitting || deletion.isPending}
        onPress={() => void form.handleSubmit(deleteOrWarn)()}
      />
      {isLossWarningOpen && onlineOnlyCount !== null && (
        <ConfirmSheet
          title={`Lose ${formatCount(onlineOnlyCount, 'drive')} for good?`}
          message="A drive that isn't on this phone is deleted with your account."
          confirmLabel="Delete anyway"
          onConfirm={deleteAccount}
          onCancel={() => setIsLossWarningOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: 14 } });
