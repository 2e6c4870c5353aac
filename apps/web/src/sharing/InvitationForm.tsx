import {
  grantRequestSchema,
  sharingEndpoints,
  type GrantRequest,
} from '@engine-telemetry/core/api/sharingEndpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { ApiForm } from '../forms/ApiForm';
import { FormSwitchField, FormTextField } from '../forms/FormFields';
import surfaces from '../ui/surfaces.module.css';
import text from '../ui/text.module.css';
import { getGrantsQueryKey } from './sharingQueryKeys';

export function InvitationForm({ vehicleId }: { vehicleId: string }): ReactNode {
  const createGrant = useMutation({
    mutationFn: (body: GrantRequest) =>
      apiClient.sendRequest(sharingEndpoints.createGrant, { params: { vehicleId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getGrantsQueryKey(vehicleId) }),
  });

  return (
    <section className={surfaces.list}>
      <h2 className={text.label}>Invite someone</h2>
      <div className={surfaces.card}>
        <ApiForm
          schema={grantRequestSchema}
          defaultValues={{ email: '', includeRoute: false }}
          submitLabel="Send invitation"
          submitValues={createGrant.mutateAsync}
        >
          <p className={text.secondary}>
            They can view past and future drives of this car, and change nothing.
          </p>
          <FormTextField name="email" label="E-mail" type="email" autoComplete="off" />
          <FormSwitchField
            name="includeRoute"
            label="Include routes"
            hint="Shows where you drove, start and end included"
          />
        </ApiForm>
      </div>
    </section>
  );
}
