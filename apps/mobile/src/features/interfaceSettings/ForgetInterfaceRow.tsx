import { useMutation } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';

import type { InterfaceIdentity } from '../../database/interfaceRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { SAVE_FAILED_MESSAGE } from '../../ui/Toast';

export function ForgetInterfaceRow({ identity }: { identity: InterfaceIdentity }): ReactNode {
  const { interfaceRepository } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: () => interfaceRepository.forgetInterface(identity.id) });
  return (
    <>
      <ListRow
        icon={Unlink}
        label="Forget this interface"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Forget ${identity.displayName}?`}
          message="Gauges and alerts stop until you connect again. Your vehicles and drives are kept."
          confirmLabel="Forget"
          isPending={removal.isPending}
          errorMessage={removal.isError ? SAVE_FAILED_MESSAGE : undefined}
          onConfirm={() => removal.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
