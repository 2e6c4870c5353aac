import type { User } from '@engine-telemetry/core/api/authEndpoints';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnownedCounts } from '../../database/sync/ownershipQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { Notice } from '../../ui/Notice';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';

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
  const closeQuestion = (): void => router.setParams({ confirm: undefined });
  const adoption = useMutation({
    mutationFn: () => syncRepository.adoptUnownedRows(user.id),
    onSuccess: closeQuestion,
  });

  if (counts === undefined || counts.driveCount + counts.vehicleCount === 0) return null;
  const countsText = formatUnownedCounts(counts);
  if (confirm !== 'adoption') {
    return (
      <Notice
        icon={Smartphone}
        title={`${countsText} not in your account`}
        message="Kept on this phone only, with no backup."
        action={{ label: 'Add', onPress: () => router.setParams({ confirm: 'adoption' }) }}
      />
    );
  }

  // The question appears during the transition from the sign-in screens, so it cannot be a `Sheet`.
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Add {countsText} to your account?
      </AppText>
      <AppText color="textSecondary">
        Everything you saved while signed out will sync to this account, including any recorded routes.
      </AppText>
      {adoption.isError && <ErrorMessage message={SAVE_FAILED_MESSAGE} />}
      <View style={styles.buttons}>
        <Button label="Not now" variant="secondary" onPress={closeQuestion} style={styles.button} />
        <Button
          label="Add to account"
          isLoading={adoption.isPending}
          onPress={() => adoption.mutate()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: LAYOUT.gap, paddingTop: 6 },
  button: { flexGrow: 1 },
});
