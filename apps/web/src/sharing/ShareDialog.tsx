import { sharingEndpoints, type ShareLinkRequest } from '@engine-telemetry/core/api/sharingEndpoints';
import { LINK_EXPIRY_OPTIONS } from '@engine-telemetry/core/sharing/sharingText';
import { useMutation } from '@tanstack/react-query';
import { LinkIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { describeError } from '../api/describeError';
import { queryClient } from '../api/queryClient';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchField } from '../ui/SwitchField';
import { CreatedLink } from './CreatedLink';
import { ShareLinkList } from './ShareLinkList';
import { getShareLinksQueryKey } from './sharingQueryKeys';

export function ShareDialog({ driveId, onClose }: { driveId: string; onClose: () => void }): ReactNode {
  const [request, setRequest] = useState<ShareLinkRequest>({ expiresInDays: 7, includeRoute: false });
  const creation = useMutation({
    mutationFn: () =>
      apiClient.sendRequest(sharingEndpoints.createShareLink, { params: { driveId }, body: request }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: getShareLinksQueryKey(driveId) }),
  });

  function handleRevoked(shareLinkId: string): void {
    if (shareLinkId === creation.data?.id) creation.reset();
  }

  return (
    <Dialog
      title="Share this drive"
      description="Anyone with the link can view it. No account needed."
      onClose={onClose}
    >
      {creation.isSuccess ? (
        <>
          <CreatedLink url={creation.data.url} />
          <Button onClick={creation.reset}>Create another link</Button>
        </>
      ) : (
        <>
          <SegmentedControl
            label="Link expires"
            options={LINK_EXPIRY_OPTIONS}
            value={request.expiresInDays}
            onChange={(expiresInDays) => setRequest({ ...request, expiresInDays })}
          />
          <SwitchField
            label="Include route"
            hint="Shows where you drove, start and end included"
            checked={request.includeRoute}
            onChange={(event) => setRequest({ ...request, includeRoute: event.target.checked })}
          />
          {creation.isError && <ErrorText message={describeError(creation.error)} />}
          <Button
            variant="primary"
            icon={LinkIcon}
            isBusy={creation.isPending}
            onClick={() => creation.mutate()}
          >
            Create link
          </Button>
        </>
      )}
      <ShareLinkList driveId={driveId} onRevoked={handleRevoked} />
    </Dialog>
  );
}
