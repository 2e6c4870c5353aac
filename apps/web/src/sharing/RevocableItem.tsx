import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { describeError } from '../api/describeError';
import { queryClient } from '../api/queryClient';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import surfaces from '../ui/surfaces.module.css';
import styles from './sharing.module.css';

interface RevocableItemProps {
  /** What revoking does, shown beside the confirmation button. */
  consequence: string;
  sendRevocation: () => Promise<void>;
  /** The list that holds the item. */
  queryKey: QueryKey;
  children: ReactNode;
}

/** A grant or a share link. It stays in its list until the server confirms the revocation. */
export function RevocableItem({
  consequence,
  sendRevocation,
  queryKey,
  children,
}: RevocableItemProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: sendRevocation,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey });
      setIsConfirming(false);
    },
  });

  return (
    <div className={surfaces.list}>
      <div className={surfaces.row}>
        {children}
        <Button variant={isConfirming ? 'plain' : 'danger'} onClick={() => setIsConfirming(!isConfirming)}>
          {isConfirming ? 'Keep' : 'Revoke'}
        </Button>
      </div>
      {isConfirming && (
        <div className={styles.confirmation}>
          <p role="status">{consequence}</p>
          <Button variant="destructive" isBusy={revocation.isPending} onClick={() => revocation.mutate()}>
            Revoke now
          </Button>
        </div>
      )}
      {isConfirming && revocation.isError && (
        <ErrorText message={`Not revoked. ${describeError(revocation.error)}`} />
      )}
    </div>
  );
}
