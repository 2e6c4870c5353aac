/** Sign-up and password reset. Neither responds differently for an address with and without an account. */
import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { CodeConfirmation, Session } from '@engine-telemetry/core/api/authEndpoints';
import type { FastifyBaseLogger } from 'fastify';

import type { CodePurpose } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { createRateLimiter } from '../rateLimits/rateLimiter';
import { buildCodeMessage } from './codeMessages';
import { hashSecret } from './secretHashing';
import { createSession, deleteUserSessions } from './sessionQueries';
import { findPasswordHash, insertUser, updatePassword } from './userQueries';
import { consumeCode, issueCode, verifyCode } from './verificationCodes';

interface CodeService {
  sendCode: (purpose: CodePurpose, email: string, clientIp: string) => Promise<void>;
  /** Creates the account or replaces its password. The returned session is then its only one. */
  confirmCode: (purpose: CodePurpose, confirmation: CodeConfirmation, clientIp: string) => Promise<Session>;
}

function createInvalidCodeError(): ApiError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new ApiError({ status: 403, message, field: 'code' });
}

export function createCodeService(
  { database, mailer, clock }: Dependencies,
  logger: FastifyBaseLogger,
): CodeService {
  const rateLimiter = createRateLimiter({ database, clock });

  return {
    async sendCode(purpose, email, clientIp) {
      await rateLimiter.countRequest('codesPerIp', clientIp);
      await rateLimiter.countRequest('hourlyCodesPerEmail', email);
      await rateLimiter.countRequest('dailyCodesPerEmail', email);
      const code = await issueCode(database, { email, purpose }, clock.getEpochMs());
      const hasAccount = (await findPasswordHash(database, email)) !== undefined;
      try {
        await mailer.sendMail(buildCodeMessage({ email, purpose, code, hasAccount }));
      } catch (error) {
        logger.error({ err: error }, 'Sending a verification code failed');
        throw new ApiError({
          status: 503,
          message: 'The e-mail could not be sent. Check the address and try again.',
        });
      }
    },

    async confirmCode(purpose, { email, code, password }, clientIp) {
      await rateLimiter.countRequest('codeAttemptsPerIp', clientIp);
      const nowEpochMs = clock.getEpochMs();
      const verifiedCode = await verifyCode(database, { email, purpose, code }, nowEpochMs);
      if (verifiedCode === null) throw createInvalidCodeError();
      const credentials = { email, passwordHash: await hashSecret(password) };

      return database.transaction().execute(async (transaction) => {
        if (!(await consumeCode(transaction, verifiedCode))) throw createInvalidCodeError();
        const user =
          purpose === 'signUp'
            ? await insertUser(transaction, credentials, nowEpochMs)
            : await updatePassword(transaction, credentials);
        if (user === undefined) throw createInvalidCodeError();
        await deleteUserSessions(transaction, user.id);
        return createSession(transaction, user, nowEpochMs);
      });
    },
  };
}
