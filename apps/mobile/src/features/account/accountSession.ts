/**
 * The signed-in account. The user is a preference, so the app knows it offline and before the keychain unlocks.
 * Only the user signs out: a 401 or a missing token marks the session as expired and keeps the account.
 */
import { ApiError, hasErrorStatus, isTransientError } from '@engine-telemetry/core/api/apiErrors';
import type { CodeConfirmation, Credentials, Session, User } from '@engine-telemetry/core/api/authEndpoints';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncRepository } from '../../database/syncRepository';
import type { Subscribe } from '../../services/eventChannel';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';
import { createTokenStorage } from './tokenStorage';

export interface AccountState {
  user: User | null;
  isSessionExpired: boolean;
}

export interface AccountSession {
  store: StoreApi<AccountState>;
  onAuthChange: Subscribe<AccountState>;
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (confirmation: CodeConfirmation) => Promise<void>;
  resetPassword: (confirmation: CodeConfirmation) => Promise<void>;
  /** Works offline, and keeps every drive on the phone. */
  signOut: () => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
  /** Calls `sendRequest` with the token of the user who is signed in at the time of this call. */
  sendAuthenticated: <Result>(sendRequest: (sessionToken: string) => Promise<Result>) => Promise<Result>;
}

interface Dependencies extends Pick<Services, 'authClient' | 'reportError' | 'secureStorage'> {
  preferences: Preferences;
  syncRepository: SyncRepository;
}

/** Returns the id of the user for whom requests can be sent. */
export function getActiveUserId({ user, isSessionExpired }: AccountState): string | null {
  return user === null || isSessionExpired ? null : user.id;
}

function createUnauthenticatedError(): ApiError {
  return new ApiError({ status: 401, message: 'Your sign-in has expired. Sign in again.' });
}

export function createAccountSession(dependencies: Dependencies): AccountSession {
  const { authClient, preferences, reportError, secureStorage, syncRepository } = dependencies;
  const tokenStorage = createTokenStorage(secureStorage);
  const store = createStore<AccountState>(() => ({
    user: preferences.store.getState().account,
    isSessionExpired: false,
  }));

  const getKnownAccounts = (): User[] => preferences.store.getState().knownAccounts;

  async function revokeToken(userId: string): Promise<void> {
    try {
      const token = await tokenStorage.readToken(userId);
      await tokenStorage.deleteToken(userId);
      if (token !== null) await authClient.signOut(token);
    } catch (error) {
      // When the server is unreachable, its session ends by expiry instead.
      if (!isTransientError(error)) reportError('revokeSessionToken', error);
    }
  }

  async function releaseDeletedAccount(userId: string): Promise<void> {
    await syncRepository.releaseOwnedRows(userId);
    await preferences.updatePreferences({
      knownAccounts: getKnownAccounts().filter(({ id }) => id !== userId),
    });
  }

  async function addKnownAccount(user: User): Promise<void> {
    const earlierAccount = getKnownAccounts().find(({ email }) => email === user.email);
    if (earlierAccount?.id === user.id) return;
    // The same address with a new id proves that the earlier account was deleted on another device.
    if (earlierAccount !== undefined) await releaseDeletedAccount(earlierAccount.id);
    await preferences.updatePreferences({ knownAccounts: [...getKnownAccounts(), user] });
  }

  async function startSession({ user, token }: Session): Promise<void> {
    const previousUser = store.getState().user;
    const isSameUser = previousUser?.id === user.id;
    await addKnownAccount(user);
    await tokenStorage.writeToken(user.id, token);
    if (!isSameUser) await preferences.updatePreferences({ account: user, lastSyncAt: null });
    store.setState({ user, isSessionExpired: false });
    if (previousUser !== null && !isSameUser) void revokeToken(previousUser.id);
  }

  async function signOut(): Promise<void> {
    const { user } = store.getState();
    if (user === null) return;
    await preferences.updatePreferences({ account: null, lastSyncAt: null });
    store.setState({ user: null, isSessionExpired: false });
    void revokeToken(user.id);
  }

  async function sendAuthenticated<Result>(
    sendRequest: (sessionToken: string) => Promise<Result>,
  ): Promise<Result> {
    const stateAtStart = store.getState();
    if (stateAtStart.user === null || stateAtStart.isSessionExpired) throw createUnauthenticatedError();
    try {
      const token = await tokenStorage.readToken(stateAtStart.user.id);
      if (token === null) throw createUnauthenticatedError();
      return await sendRequest(token);
    } catch (error) {
      // A late 401 for an earlier session must not expire the one that replaced it.
      const isSameSession = store.getState() === stateAtStart;
      if (hasErrorStatus(error, 401) && isSameSession) store.setState({ isSessionExpired: true });
      throw error;
    }
  }

  async function deleteAccount(password: string): Promise<void> {
    const { user } = store.getState();
    if (user === null) throw createUnauthenticatedError();
    await sendAuthenticated((sessionToken) => authClient.deleteAccount(sessionToken, password));
    // Stops a running sync before the rows change owner.
    store.setState({ isSessionExpired: true });
    await releaseDeletedAccount(user.id);
    await signOut();
  }

  return {
    store,
    onAuthChange: store.subscribe,
    signIn: (credentials) => authClient.signIn(credentials).then(startSession),
    signUp: (confirmation) => authClient.signUp(confirmation).then(startSession),
    resetPassword: (confirmation) => authClient.resetPassword(confirmation).then(startSession),
    signOut,
    deleteAccount,
    sendAuthenticated,
  };
}
