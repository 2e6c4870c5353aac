import { authEndpoints, cookieAuthEndpoints } from '@engine-telemetry/core/api/authEndpoints';

/** Signing up and resetting a password take the same two steps: choose a password, then prove the address. */
export const SIGN_UP_FLOW = {
  title: 'Create an account',
  subtitle: 'If you were invited, use the address that received the invitation.',
  passwordLabel: 'Password',
  confirmLabel: 'Create account',
  codeEndpoint: authEndpoints.sendSignUpCode,
  confirmEndpoint: cookieAuthEndpoints.signUp,
};

export type CodeFlow = typeof SIGN_UP_FLOW;

export const PASSWORD_RESET_FLOW: CodeFlow = {
  title: 'Reset your password',
  subtitle: 'Choose a new password. If the address has an account, it gets a code to confirm it.',
  passwordLabel: 'New password',
  confirmLabel: 'Reset password',
  codeEndpoint: authEndpoints.sendPasswordResetCode,
  confirmEndpoint: cookieAuthEndpoints.resetPassword,
};
