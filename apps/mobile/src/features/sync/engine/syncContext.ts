import type { Repositories } from '../../../database/repositories';
import type { Services } from '../../../services/services';
import type { AccountSession } from '../../account/accountSession';
import { SyncCancelledError } from './syncErrors';

export interface SyncDependencies
  extends
    Pick<Services, 'clock' | 'syncApi'>,
    Pick<Repositories, 'alertEventRepository' | 'driveRepository' | 'syncRepository'> {
  accountSession: AccountSession;
}

/** What the steps of one run share. A run belongs to one account. */
export interface SyncContext extends Omit<SyncDependencies, 'accountSession'> {
  ownerId: string;
  throwIfCancelled: () => void;
  /** Rejects with `SyncCancelledError` instead of sending, or returning the response of, a cancelled request. */
  sendRequest: AccountSession['sendAuthenticated'];
}

export function createSyncContext(
  { accountSession, ...dependencies }: SyncDependencies,
  ownerId: string,
  isCancelled: () => boolean,
): SyncContext {
  function throwIfCancelled(): void {
    if (isCancelled()) throw new SyncCancelledError('The account or the sync switch changed during the run');
  }

  return {
    ...dependencies,
    ownerId,
    throwIfCancelled,
    async sendRequest(sendWithToken) {
      throwIfCancelled();
      return accountSession.sendAuthenticated(sendWithToken).finally(throwIfCancelled);
    },
  };
}
