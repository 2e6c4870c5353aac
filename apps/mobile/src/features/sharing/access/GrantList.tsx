import type { Grant } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeGrant } from '@engine-telemetry/core/sharing/sharingText';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { Avatar } from '../../../ui/Avatar';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../../../ui/RowGroup';
import { Section } from '../../../ui/Section';
import { TextButton } from '../../../ui/TextButton';
import { RequestErrorNotice } from '../../account/RequestErrorNotice';
import { LoadingRow } from '../LoadingRow';
import { RevokeGrantSheet } from './RevokeGrantSheet';
import { useGrants } from './useGrants';

function GrantCard({ grant, action }: { grant: Grant; action?: ReactNode }): ReactNode {
  const { clock } = useServices();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar email={grant.granteeEmail} />}
        label={grant.granteeEmail}
        description={describeGrant(grant, clock.getEpochMs())}
        trailing={action}
      />
    </RowGroup>
  );
}

export function GrantList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const grants = useGrants(vehicle.id);
  const [grantToRevoke, setGrantToRevoke] = useState<Grant | null>(null);
  const currentGrants = grants.data?.filter(({ status }) => status !== 'revoked');
  const revokedGrants = grants.data?.filter(({ status }) => status === 'revoked') ?? [];

  return (
    <>
      <Section title="People with access">
        {grants.isPending && (
          <RowGroup>
            <LoadingRow label="Checking who has access…" />
          </RowGroup>
        )}
        <RequestErrorNotice
          title="Can't check who has access"
          error={grants.error}
          onRetry={() => void grants.refetch()}
        />
        {currentGrants?.length === 0 && (
          <RowGroup>
            <ListRow icon={Lock} label="Only you" description="People you invite appear here." />
          </RowGroup>
        )}
        {currentGrants?.map((grant) => (
          <GrantCard
            key={grant.id}
            grant={grant}
            action={
              <TextButton
                label="Revoke"
                accessibilityLabel={`Revoke ${grant.granteeEmail}`}
                color="danger"
                onPress={() => setGrantToRevoke(grant)}
              />
            }
          />
        ))}
      </Section>
      {revokedGrants.length > 0 && (
        <Section title="No longer have access">
          {revokedGrants.map((grant) => (
            <GrantCard key={grant.id} grant={grant} />
          ))}
        </Section>
      )}
      {grantToRevoke && (
        <RevokeGrantSheet grant={grantToRevoke} vehicle={vehicle} onClose={() => setGrantToRevoke(null)} />
      )}
    </>
  );
}
