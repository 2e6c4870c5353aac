import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import {
  CODE_LENGTH,
  type CodeConfirmation,
  type Credentials,
  type Session,
} from '@engine-telemetry/core/api/authEndpoints';

import type { AuthClient } from '../../src/services/authClient';
import { createEventChannel, type Subscribe } from '../../src/services/eventChannel';

type Account = Credentials & { id: string };

/** The account routes in memory, without rate limits and expiry. */
export interface FakeAuthServer {
  authClient: AuthClient;
  createAccount: (credentials: Credentials) => Session;
  /** Returns the unused code that was last mailed to `email`. */
  getCode: (email: string) => string | undefined;
  subscribeToCodes: Subscribe<{ email: string; code: string }>;
  /** Throws a 401 error when `sessionToken` is not valid. */
  getUserId: (sessionToken: string) => string;
  endSessions: (email: string) => void;
  /** Emits the user id of each deleted account. */
  subscribeToDeletions: Subscribe<string>;
}

function generateDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => Math.floor(Math.random() * 10)).join('');
}

export function createFakeAuthServer(): FakeAuthServer {
  const accountsByEmail = new Map<string, Account>();
  const accountsByToken = new Map<string, Account>();
  const codesByEmail = new Map<string, string>();
  const sentCodes = createEventChannel<{ email: string; code: string }>();
  const deletions = createEventChannel<string>();

  function startSession(account: Account): Session {
    const token = generateDigits(43);
    accountsByToken.set(token, account);
    return { user: { id: account.id, email: account.email }, token };
  }

  function getAccount(sessionToken: string): Account {
    const account = accountsByToken.get(sessionToken);
    if (account === undefined) {
      throw new ApiError({ status: 401, message: 'Your sign-in has expired. Sign in again.' });
    }
    return account;
  }

  function endSessions(email: string): void {
    for (const [token, account] of accountsByToken) {
      if (account.email === email) accountsByToken.delete(token);
    }
  }

  function createAccount({ email, password }: Credentials): Session {
    const account = { id: `00000000-0000-4000-8000-${generateDigits(12)}`, email, password };
    accountsByEmail.set(email, account);
    return startSession(account);
  }

  function sendCode(email: string): void {
    const code = generateDigits(CODE_LENGTH);
    codesByEmail.set(email, code);
    sentCodes.emitEvent({ email, code });
  }

  function consumeCode({ email, code }: CodeConfirmation): boolean {
    return codesByEmail.get(email) === code && codesByEmail.delete(email);
  }

  function rejectCode(): Promise<never> {
    const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
    return Promise.reject(new ApiError({ status: 403, message, field: 'code' }));
  }

  function rejectPassword(message: string): Promise<never> {
    return Promise.reject(new ApiError({ status: 403, message, field: 'password' }));
  }

  const authClient: AuthClient = {
    sendSignUpCode(email) {
      if (!accountsByEmail.has(email)) sendCode(email);
      return Promise.resolve();
    },
    signUp(confirmation) {
      if (accountsByEmail.has(confirmation.email) || !consumeCode(confirmation)) return rejectCode();
      return Promise.resolve(createAccount(confirmation));
    },
    signIn({ email, password }) {
      const account = accountsByEmail.get(email);
      if (account?.password !== password) return rejectPassword('The e-mail address or password is wrong.');
      return Promise.resolve(startSession(account));
    },
    sendPasswordResetCode(email) {
      if (accountsByEmail.has(email)) sendCode(email);
      return Promise.resolve();
    },
    resetPassword(confirmation) {
      const account = accountsByEmail.get(confirmation.email);
      if (account === undefined || !consumeCode(confirmation)) return rejectCode();
      account.password = confirmation.password;
      endSessions(account.email);
      return Promise.resolve(startSession(account));
    },
    signOut(sessionToken) {
      accountsByToken.delete(sessionToken);
      return Promise.resolve();
    },
    deleteAccount(sessionToken, password) {
      const account = getAccount(sessionToken);
      if (account.password !== password) return rejectPassword('The password is wrong.');
      accountsByEmail.delete(account.email);
      deletions.emitEvent(account.id);
      endSessions(account.email);
      return Promise.resolve();
    },
  };

  return {
    authClient,
    createAccount,
    getCode: (email) => codesByEmail.get(email),
    subscribeToCodes: sentCodes.subscribe,
    getUserId: (sessionToken) => getAccount(sessionToken).id,
    endSessions,
    subscribeToDeletions: deletions.subscribe,
  };
}
