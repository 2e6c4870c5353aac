import {
  vehicleFormSchema,
  type VehicleDetails,
  type VehicleFormValues,
} from '@engine-telemetry/core/vehicles/vehicleForm';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { FormField } from '../../ui/FormField';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';

interface VehicleFormProps {
  defaultValues: VehicleFormValues;
  isNameOnly?: boolean;
  saveVehicle: (details: VehicleDetails) => Promise<unknown>;
  onSaved: () => void;
  /** Further controls, shown above the Save button. */
  children?: ReactNode;
}

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export function VehicleForm({
  defaultValues,
  isNameOnly = false,
  saveVehicle,
  onSaved,
  children,
}: VehicleFormProps): ReactNode {
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues,
    resolver: valibotResolver(vehicleFormSchema),
  });
  const save = useMutation({ mutationFn: saveVehicle });
  const isSubmitted = save.isPending || save.isSuccess;

  // `onSaved` navigates, so it must run after the render that lifts the discard guard.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.isSuccess) notifySaved();
  }, [save.isSuccess]);

  function submitForm(): void {
    if (!isSubmitted) void handleSubmit((details) => save.mutate(details))();
  }

  function getNextKeyProps(nextFieldName: keyof VehicleFormValues): ReturnKeyProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextFieldName),
    };
  }

  const doneKeyProps: ReturnKeyProps = { returnKeyType: 'done', onSubmitEditing: submitForm };
  const textProps = { control, autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

  return (
    <Card style={styles.form}>
      <FormField
        name="name"
        label="Name"
        placeholder="What you call it"
        {...textProps}
        {...(isNameOnly ? doneKeyProps : getNextKeyProps('make'))}
      />
      {!isNameOnly && (
        <>
          <FormField
            name="make"
            label="Make"
            placeholder="Optional"
            {...textProps}
            {...getNextKeyProps('model')}
          />
          <FormField
            name="model"
            label="Model"
            placeholder="Optional"
            {...textProps}
            {...getNextKeyProps('year')}
          />
          <FormField
            name="year"
            label="Year"
            placeholder="Optional"
            control={control}
            inputMode="numeric"
            {...doneKeyProps}
          />
        </>
      )}
      {children}
      {save.isError && <ErrorMessage message={SAVE_FAILED_MESSAGE} />}
      <Button label="Save" isLoading={isSubmitted} onPress={submitForm} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !save.isSuccess} />
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: 14 } });
