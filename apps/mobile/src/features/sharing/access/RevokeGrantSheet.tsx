import type { Grant } from '@engine-telemetry/core/api/sharingEndpoints';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { describeRequestError } from '../../account/describeRequestError';
import { useShowGrant } from './useGrants';

interface RevokeGrantSheetProps {
  grant: Grant;
  vehicle: Vehicle;
  onClose: () => void;
}

export function RevokeGrantSheet({ grant, vehicle, onClose }: RevokeGrantSheetProps): ReactNode {
  const { accountSession } = useRuntime();
  const { sharingApi } = useServices();
  const showGrant = useShowGrant(vehicle.id);
  const revocation = useMutation({
    mutationFn: () =>
      accountSession.sendAuthenticated((sessionToken) => sharingApi.revokeGrant(sessionToken, grant.id)),
    onSuccess() {
      showGrant({ ...grant, status: 'revoked' });
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title="Revoke access?"
      message={`${grant.granteeEmail} will no longer see ${vehicle.name} or its drives. You can invite them again later.`}
      confirmLabel="Revoke access"
      isPending={revocation.isPending}
      errorMessage={
        revocation.isError ? describeRequestError(revocation.error, 'They may still have access') : undefined
      }
      onConfirm={() => revocation.mutate()}
      onCancel={onClose}
    />
  );
}
