/** The actions that need the current password. They share one limit on wrong passwords. */
import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { Credentials, Session, User } from '@engine-telemetry/core/api/authEndpoints';

import type { Dependencies } from '../dependencies';
import { createRateLimiter } from '../rateLimits/rateLimiter';
import { verifySecret } from './secretHashing';
import { createSession } from './sessionQueries';
import { deleteUser, findPasswordHash, lockCredentials } from './userQueries';

const WRONG_CREDENTIALS_MESSAGE = 'The e-mail address or password is wrong.';

interface PasswordService {
  signIn: (credentials: Credentials, clientIp: string) => Promise<Session>;
  deleteAccount: (user: User, password: string, clientIp: string) => Promise<void>;
}

function createPasswordError(message: string): ApiError {
  return new ApiError({ status: 403, message, field: 'password' });
}

export function createPasswordService({ database, clock }: Dependencies): PasswordService {
  const rateLimiter = createRateLimiter({ database, clock });

  /** Returns the stored hash when `password` matches it. */
  async function verifyPassword(
    { email, password }: Credentials,
    clientIp: string,
  ): Promise<string | undefined> {
    await rateLimiter.countRequest('passwordFailuresPerIp', clientIp);
    await rateLimiter.countRequest('passwordFailuresPerEmail', email);
    const passwordHash = await findPasswordHash(database, email);
    if (!(await verifySecret(passwordHash, password))) return undefined;
    await rateLimiter.refundRequest('passwordFailuresPerIp', clientIp);
    await rateLimiter.refundRequest('passwordFailuresPerEmail', email);
    return passwordHash;
  }

  return {
    async signIn(credentials, clientIp) {
      const passwordHash = await verifyPassword(credentials, clientIp);
      if (passwordHash === undefined) throw createPasswordError(WRONG_CREDENTIALS_MESSAGE);
      return database.transaction().execute(async (transaction) => {
        const user = await lockCredentials(transaction, { email: credentials.email, passwordHash });
        if (user === undefined) throw createPasswordError(WRONG_CREDENTIALS_MESSAGE);
        return createSession(transaction, user, clock.getEpochMs());
      });
    },

    async deleteAccount(user, password, clientIp) {
      const passwordHash = await verifyPassword({ email: user.email, password }, clientIp);
      if (passwordHash === undefined) throw createPasswordError('The password is wrong.');
      await deleteUser(database, user);
    },
  };
}
