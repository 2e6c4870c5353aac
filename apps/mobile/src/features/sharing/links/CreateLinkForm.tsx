import type { CreatedShareLink, ShareLinkRequest } from '@engine-telemetry/core/api/sharingEndpoints';
import { LINK_EXPIRY_OPTIONS } from '@engine-telemetry/core/sharing/sharingText';
import { useMutation } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ErrorMessage } from '../../../ui/ErrorMessage';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import { describeRequestError } from '../../account/describeRequestError';

interface CreateLinkFormProps {
  driveId: string;
  onCreated: (link: CreatedShareLink) => void;
}

export function CreateLinkForm({ driveId, onCreated }: CreateLinkFormProps): ReactNode {
  const { accountSession } = useRuntime();
  const { sharingApi } = useServices();
  const [expiresInDays, setExpiresInDays] = useState<ShareLinkRequest['expiresInDays']>(7);
  const [includeRoute, setIncludeRoute] = useState(false);
  const creation = useMutation({
    mutationFn: (request: ShareLinkRequest) =>
      accountSession.sendAuthenticated((sessionToken) =>
        sharingApi.createShareLink(sessionToken, driveId, request),
      ),
    onSuccess: onCreated,
  });

  return (
    <Section title="Link expires">
      <SegmentedControl
        label="Link expires"
        options={LINK_EXPIRY_OPTIONS}
        value={expiresInDays}
        onValueChange={setExpiresInDays}
      />
      <SwitchRow
        label="Include route"
        description="Shows where you drove, start and end included"
        value={includeRoute}
        onValueChange={setIncludeRoute}
      />
      {creation.isError && (
        <ErrorMessage message={describeRequestError(creation.error, "Can't create a link right now")} />
      )}
      <Button
        label="Create link"
        icon={Link}
        isLoading={creation.isPending}
        onPress={() => creation.mutate({ expiresInDays, includeRoute })}
      />
    </Section>
  );
}
