import {
  grantRequestSchema,
  sharingEndpoints,
  type GrantRequest,
} from '@engine-telemetry/core/api/sharingEndpoints';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { useApiForm } from '../api/useApiForm';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import surfaces from '../ui/surfaces.module.css';
import { SwitchField } from '../ui/SwitchField';
import text from '../ui/text.module.css';
import { TextField } from '../ui/TextField';

export function InvitationForm({ vehicleId }: { vehicleId: string }): ReactNode {
  const createGrant = useMutation({
    mutationFn: (body: GrantRequest) =>
      apiClient.sendRequest(sharingEndpoints.createGrant, { params: { vehicleId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['grants', vehicleId] }),
  });
  const {
    formProps,
    register,
    reset,
    formState: { errors, isSubmitting, isSubmitSuccessful },
  } = useApiForm({
    schema: grantRequestSchema,
    defaultValues: { email: '', includeRoute: false },
    submitValues: createGrant.mutateAsync,
  });

  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  return (
    <section className={surfaces.list}>
      <h2 className={text.label}>Invite someone</h2>
      <div className={surfaces.card}>
        <form {...formProps}>
          <p className={text.secondary}>
            They can view past and future drives of this car, and change nothing.
          </p>
          <TextField
            label="E-mail"
            type="email"
            autoComplete="off"
            error={errors.email?.message}
            {...register('email')}
          />
          <SwitchField
            label="Include routes"
            hint="Shows where you drove, start and end included"
            {...register('includeRoute')}
          />
          <ErrorText message={errors.root?.message} />
          <Button type="submit" variant="primary" isBusy={isSubmitting}>
            Send invitation
          </Button>
        </form>
      </div>
    </section>
  );
}
