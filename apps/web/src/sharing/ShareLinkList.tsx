import { sharingEndpoints, type ShareLink } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeShareLink } from '@engine-telemetry/core/sharing/sharingText';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { QueryView } from '../api/QueryView';
import { ItemText } from '../ui/ItemText';
import { Skeleton } from '../ui/Skeleton';
import surfaces from '../ui/surfaces.module.css';
import text from '../ui/text.module.css';
import { useNow } from '../ui/useNow';
import { RevocableItem } from './RevocableItem';
import { getShareLinksQueryKey } from './sharingQueryKeys';

interface ShareLinkListProps {
  driveId: string;
  onRevoked: (shareLinkId: string) => void;
}

export function ShareLinkList({ driveId, onRevoked }: ShareLinkListProps): ReactNode {
  const queryKey = getShareLinksQueryKey(driveId);
  const query = useQuery({
    queryKey,
    queryFn: () => apiClient.sendRequest(sharingEndpoints.listShareLinks, { params: { driveId } }),
  });
  const nowEpochMs = useNow();

  async function revokeLink(shareLinkId: string): Promise<void> {
    await apiClient.sendRequest(sharingEndpoints.revokeShareLink, { params: { shareLinkId } });
    onRevoked(shareLinkId);
  }

  function renderLink(link: ShareLink): ReactNode {
    return (
      <li key={link.id}>
        <RevocableItem
          consequence="The link stops working for everyone who has it."
          queryKey={queryKey}
          sendRevocation={() => revokeLink(link.id)}
        >
          <ItemText {...describeShareLink(link, nowEpochMs)} />
        </RevocableItem>
      </li>
    );
  }

  return (
    <section className={surfaces.list}>
      <h3 className={text.label}>Active links</h3>
      <QueryView query={query} loading={<Skeleton label="Loading links" rowHeight={44} />}>
        {({ shareLinks }) =>
          shareLinks.length > 0 ? (
            <ul className={surfaces.list}>{shareLinks.map(renderLink)}</ul>
          ) : (
            <p className={text.secondary}>This drive has no active links.</p>
          )
        }
      </QueryView>
    </section>
  );
}
