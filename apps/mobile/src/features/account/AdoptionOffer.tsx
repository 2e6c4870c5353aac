import type { User } from '@engine-telemetry/core/api/authEndpoints';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import type { UnownedCounts } from '../../database/sync/ownershipQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { SAVE_FAILED_TOAST } from '../../ui/Toast';

/** Returns "3 drives and 1 vehicle", without a part whose count is 0. */
function formatUnownedCounts({ driveCount, vehicleCount }: UnownedCounts): string {
  const parts = [
    driveCount > 0 && formatCount(driveCount, 'drive'),
    vehicleCount > 0 && formatCount(vehicleCount, 'vehicle'),
  ];
  return parts.filter(Boolean).join(' and ');
}

/** Offers to add the drives and vehicles that have no owner to the account. `?confirm=adoption` opens the question. */
export function AdoptionOffer({ user }: { user: User }): ReactNode {
  const { syncRepository } = useRuntime();
  const { confirm } = useLocalSearchParams<{ confirm?: string }>();
  const { data: counts } = useQuery({
    queryKey: ['unownedCounts'],
    queryFn: syncRepository.countUnownedRows,
    meta: { tables: ['vehicles', 'drives'] },
    gcTime: 0,
  });
  const closeSheet = (): void => router.setParams({ confirm: undefined });
  const adoption = useMutation({
    mutationFn: () => syncRepository.adoptUnownedRows(user.id),
    onSuccess: closeSheet,
  });

  if (counts === undefined || counts.driveCount + counts.vehicleCount === 0) return null;
  const countsText = formatUnownedCounts(counts);
  return (
    <>
      <Notice
        icon={Smartphone}
        title={`${countsText} not in your account`}
        message="Kept on this phone only, with no backup."
        action={{ label: 'Add', onPress: () => router.setParams({ confirm: 'adoption' }) }}
      />
      {confirm === 'adoption' && (
        <ConfirmSheet
          title={`Add ${countsText} to your account?`}
          message={`Everything you saved while signed out will sync to ${user.email}, including any recorded routes.`}
          confirmLabel="Add to account"
          cancelLabel="Not now"
          isDestructive={false}
          isPending={adoption.isPending}
          errorMessage={adoption.isError ? SAVE_FAILED_TOAST.message : undefined}
          onConfirm={() => adoption.mutate()}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
