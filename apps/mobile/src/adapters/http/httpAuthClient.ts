import type { ApiClient } from '@engine-telemetry/core/api/apiClient';
import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';

import type { AuthClient } from '../../services/authClient';

export function createHttpAuthClient({ sendRequest }: ApiClient): AuthClient {
  return {
    sendSignUpCode: (email) => sendRequest(authEndpoints.sendSignUpCode, { body: { email } }),
    signUp: (confirmation) => sendRequest(authEndpoints.signUp, { body: confirmation }),
    signIn: (credentials) => sendRequest(authEndpoints.signIn, { body: credentials }),
    sendPasswordResetCode: (email) => sendRequest(authEndpoints.sendPasswordResetCode, { body: { email } }),
    resetPassword: (confirmation) => sendRequest(authEndpoints.resetPassword, { body: confirmation }),
    signOut: (sessionToken) => sendRequest(authEndpoints.signOut, { sessionToken }),
    deleteAccount: (sessionToken, password) =>
      sendRequest(authEndpoints.deleteAccount, { sessionToken, body: { password } }),
  };
}
