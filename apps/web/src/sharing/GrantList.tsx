import { sharingEndpoints, type Grant } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeGrant } from '@engine-telemetry/core/sharing/sharingText';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { QueryView } from '../api/QueryView';
import { Avatar } from '../ui/Avatar';
import { ItemText } from '../ui/ItemText';
import { Skeleton } from '../ui/Skeleton';
import surfaces from '../ui/surfaces.module.css';
import text from '../ui/text.module.css';
import { useNow } from '../ui/useNow';
import { RevocableItem } from './RevocableItem';
import { getGrantsQueryKey } from './sharingQueryKeys';

export function GrantList({ vehicleId }: { vehicleId: string }): ReactNode {
  const queryKey = getGrantsQueryKey(vehicleId);
  const query = useQuery({
    queryKey,
    queryFn: () => apiClient.sendRequest(sharingEndpoints.listGrants, { params: { vehicleId } }),
  });
  const nowEpochMs = useNow();

  function renderGrant(grant: Grant): ReactNode {
    const grantee = (
      <>
        <Avatar email={grant.granteeEmail} />
        <ItemText title={grant.granteeEmail} detail={describeGrant(grant, nowEpochMs)} />
      </>
    );
    return (
      <li key={grant.id} className={surfaces.card}>
        {grant.status === 'revoked' ? (
          <div className={surfaces.row}>{grantee}</div>
        ) : (
          <RevocableItem
            consequence="They lose access to this car's drives at once."
            queryKey={queryKey}
            sendRevocation={() =>
              apiClient.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId: grant.id } })
            }
          >
            {grantee}
          </RevocableItem>
        )}
      </li>
    );
  }

  return (
    <section className={surfaces.list} aria-live="polite">
      <h2 className={text.label}>People with access</h2>
      <QueryView query={query} loading={<Skeleton label="Loading people" rowCount={2} rowHeight={72} />}>
        {({ grants }) =>
          grants.length > 0 ? (
            <ul className={surfaces.list}>{grants.map(renderGrant)}</ul>
          ) : (
            <div className={surfaces.card}>
              <ItemText title="Only you" detail="Invite your mechanic or tuner by e-mail." />
            </div>
          )
        }
      </QueryView>
    </section>
  );
}
