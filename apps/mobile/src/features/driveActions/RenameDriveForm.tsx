import { type Drive, driveSchema } from '@engine-telemetry/core/drives/drive';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { FormField } from '../../ui/FormField';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';

type RenameForm = UseFormReturn<Pick<Drive, 'name'>>;

export function useRenameForm({ name }: Drive): RenameForm {
  return useForm({ defaultValues: { name }, resolver: valibotResolver(v.pick(driveSchema, ['name'])) });
}

interface RenameDriveFormProps {
  driveId: string;
  form: RenameForm;
  onSaved: () => void;
}

export function RenameDriveForm({ driveId, form, onSaved }: RenameDriveFormProps): ReactNode {
  const { driveRepository } = useRuntime();
  const { clock } = useServices();
  const rename = useMutation({
    mutationFn: (name: string) => driveRepository.renameDrive(driveId, name, clock.getEpochMs()),
    onSuccess: onSaved,
  });
  const submitForm = (): void => void form.handleSubmit(({ name }) => rename.mutate(name))();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {rename.isError && <ErrorMessage message={SAVE_FAILED_MESSAGE} />}
      <Button label="Save" isLoading={rename.isPending} onPress={submitForm} />
    </>
  );
}
