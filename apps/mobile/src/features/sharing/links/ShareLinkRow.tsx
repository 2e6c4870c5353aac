import type { ShareLink } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeShareLink } from '@engine-telemetry/core/sharing/sharingText';
import { useMutation } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ErrorMessage } from '../../../ui/ErrorMessage';
import { ListRow } from '../../../ui/ListRow';
import { TextButton } from '../../../ui/TextButton';
import { useShowToast } from '../../../ui/Toast';
import { describeRequestError } from '../../account/describeRequestError';

/** Asks for confirmation in place, because the row is already inside a modal sheet. */
export function ShareLinkRow({ link, onRevoked }: { link: ShareLink; onRevoked: () => void }): ReactNode {
  const { accountSession } = useRuntime();
  const { clock, sharingApi } = useServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: () =>
      accountSession.sendAuthenticated((sessionToken) => sharingApi.revokeShareLink(sessionToken, link.id)),
    onSuccess() {
      showToast({ message: 'Link revoked', icon: Unlink });
      onRevoked();
    },
  });
  const { title, detail } = describeShareLink(link, clock.getEpochMs());

  function cancelRevocation(): void {
    setIsConfirming(false);
    revocation.reset();
  }

  if (!isConfirming) {
    const revokeButton = (
      <TextButton
        label="Revoke"
        accessibilityLabel={`Revoke link: ${title}`}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
    );
    return <ListRow label={title} description={detail} trailing={revokeButton} />;
  }
  // The sheet grows upwards, so Cancel comes last, where the second tap of a double tap on Revoke lands.
  return (
    <>
      <ListRow label={title} description="It will stop working for everyone who has it." />
      {revocation.isError && (
        <ErrorMessage message={describeRequestError(revocation.error, 'The link may still work')} />
      )}
      <Button
        label="Revoke link"
        variant="danger"
        isLoading={revocation.isPending}
        onPress={() => revocation.mutate()}
      />
      <Button label="Cancel" variant="secondary" disabled={revocation.isPending} onPress={cancelRevocation} />
    </>
  );
}
