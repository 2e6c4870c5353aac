import { grantRequestSchema, type GrantRequest } from '@engine-telemetry/core/api/sharingEndpoints';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { ErrorMessage } from '../../../ui/ErrorMessage';
import { FormField } from '../../../ui/FormField';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useShowToast } from '../../../ui/Toast';
import { describeRequestError, isFieldError } from '../../account/describeRequestError';
import { useGrants, useShowGrant } from './useGrants';

export function InvitationForm({ vehicleId }: { vehicleId: string }): ReactNode {
  const { accountSession } = useRuntime();
  const { sharingApi } = useServices();
  const showGrant = useShowGrant(vehicleId);
  const showToast = useShowToast();
  const revokedCount = useGrants(vehicleId).data?.filter(({ status }) => status === 'revoked').length ?? 0;
  const { clearErrors, control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { email: '', includeRoute: false },
    resolver: valibotResolver(grantRequestSchema),
  });

  // A reset inside the submit handler would leave the form marked as submitted, and so validating each keystroke.
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset();
  }, [formState.isSubmitSuccessful, reset]);

  // "This person already has access" can be untrue after a revocation.
  useEffect(() => clearErrors('email'), [revokedCount, clearErrors]);

  async function sendInvitation(request: GrantRequest): Promise<void> {
    try {
      showGrant(
        await accountSession.sendAuthenticated((sessionToken) =>
          sharingApi.createGrant(sessionToken, vehicleId, request),
        ),
      );
      showToast({ message: 'Invitation sent', icon: Check });
      Keyboard.dismiss();
    } catch (error) {
      const field = isFieldError(error, 'email') ? 'email' : 'root';
      setError(field, { message: describeRequestError(error, "Can't send the invitation right now") });
    }
  }

  const submitForm = (): void => void handleSubmit(sendInvitation)();
  const requestErrorMessage = formState.errors.root?.message;
  return (
    <Card>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          Invite someone
        </AppText>
        <AppText color="textSecondary">
          They can view past and future drives of this car, and change nothing.
        </AppText>
      </View>
      <FormField
        control={control}
        name="email"
        label="Their e-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="includeRoute"
        render={({ field: { value = false, onChange } }) => (
          <SwitchRow
            label="Include routes"
            description="Shows where you drive and park"
            value={value}
            onValueChange={onChange}
          />
        )}
      />
      {requestErrorMessage !== undefined && <ErrorMessage message={requestErrorMessage} />}
      <Button label="Send invitation" isLoading={formState.isSubmitting} onPress={submitForm} />
      <DiscardGuard hasUnsavedChanges={formState.dirtyFields.email === true} />
    </Card>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 2, paddingBottom: 8 } });
