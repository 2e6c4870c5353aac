import type { CreatedShareLink, ShareLink } from '@engine-telemetry/core/api/sharingEndpoints';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Section';
import { RequestErrorNotice } from '../../account/RequestErrorNotice';
import { LoadingRow } from '../LoadingRow';
import { useSharingQuery, useUpdateSharingList } from '../useSharingQuery';
import { CreatedLinkCard } from './CreatedLinkCard';
import { CreateLinkForm } from './CreateLinkForm';
import { ShareLinkRow } from './ShareLinkRow';

/** Creates, lists and revokes the links of a synced drive. */
export function ShareLinkPanel({ driveId }: { driveId: string }): ReactNode {
  const { sharingApi } = useServices();
  const [createdLink, setCreatedLink] = useState<CreatedShareLink | null>(null);
  const keyParts = ['shareLinks', driveId];
  const links = useSharingQuery(keyParts, (sessionToken) => sharingApi.listShareLinks(sessionToken, driveId));
  const updateLinks = useUpdateSharingList<ShareLink>(keyParts);

  function addLink(link: CreatedShareLink): void {
    setCreatedLink(link);
    updateLinks((previousLinks) => [link, ...previousLinks.filter(({ id }) => id !== link.id)]);
  }

  function removeLink(linkId: string): void {
    setCreatedLink((link) => (link?.id === linkId ? null : link));
    updateLinks((previousLinks) => previousLinks.filter(({ id }) => id !== linkId));
  }

  return (
    <>
      {createdLink === null ? (
        <CreateLinkForm driveId={driveId} onCreated={addLink} />
      ) : (
        <CreatedLinkCard url={createdLink.url} onCreateAnother={() => setCreatedLink(null)} />
      )}
      <Section title="Active links">
        {links.isPending && <LoadingRow label="Loading links…" />}
        <RequestErrorNotice
          title="Can't check the links right now"
          error={links.error}
          onRetry={() => void links.refetch()}
        />
        {links.data?.length === 0 && <AppText color="textSecondary">This drive has no active links.</AppText>}
        {links.data?.map((link) => (
          <ShareLinkRow key={link.id} link={link} onRevoked={() => removeLink(link.id)} />
        ))}
      </Section>
    </>
  );
}
