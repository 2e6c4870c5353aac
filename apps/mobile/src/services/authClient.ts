import type { CodeConfirmation, Credentials, Session } from '@engine-telemetry/core/api/authEndpoints';

/** The account requests. It holds no state, and rejects with the classes of core's `apiErrors`. */
export interface AuthClient {
  sendSignUpCode: (email: string) => Promise<void>;
  signUp: (confirmation: CodeConfirmation) => Promise<Session>;
  signIn: (credentials: Credentials) => Promise<Session>;
  sendPasswordResetCode: (email: string) => Promise<void>;
  /** Ends every other session of the account. */
  resetPassword: (confirmation: CodeConfirmation) => Promise<Session>;
  signOut: (sessionToken: string) => Promise<void>;
  deleteAccount: (sessionToken: string, password: string) => Promise<void>;
}
