import * as v from 'valibot';

import { noContentSchema, type Endpoint } from './endpoint';
import { idSchema } from './fields';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const MAX_PASSWORD_MESSAGE = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter an e-mail address.'),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  // v.email() rejects apostrophes, and v.rfcEmail() accepts a domain without a dot.
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/@.+\../, EMAIL_MESSAGE),
);

const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  v.maxLength(MAX_PASSWORD_LENGTH, MAX_PASSWORD_MESSAGE),
);

const currentPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password.'),
  v.maxLength(MAX_PASSWORD_LENGTH, MAX_PASSWORD_MESSAGE),
);

/** Accepts a code pasted with spaces or a hyphen. */
const codeSchema = v.pipe(
  v.string(),
  v.transform((input) => input.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code from the e-mail.`),
);

const codeRequestSchema = v.object({ email: emailSchema });
export const credentialsSchema = v.object({ email: emailSchema, password: currentPasswordSchema });
export const codeConfirmationSchema = v.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export const accountDeletionSchema = v.object({ password: currentPasswordSchema });

export const userSchema = v.object({ id: idSchema, email: v.string() });
const sessionSchema = v.object({ user: userSchema, token: v.string() });
const accountSchema = v.object({ user: userSchema });

export type Credentials = v.InferOutput<typeof credentialsSchema>;
export type CodeConfirmation = v.InferOutput<typeof codeConfirmationSchema>;
export type User = v.InferOutput<typeof userSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;

export const authEndpoints = {
  sendSignUpCode: {
    method: 'POST',
    path: '/api/auth/sign-up-code',
    body: codeRequestSchema,
    response: noContentSchema,
  },
  signUp: {
    method: 'POST',
    path: '/api/auth/sign-up',
    body: codeConfirmationSchema,
    response: sessionSchema,
  },
  signIn: { method: 'POST', path: '/api/auth/sign-in', body: credentialsSchema, response: sessionSchema },
  sendPasswordResetCode: {
    method: 'POST',
    path: '/api/auth/password-reset-code',
    body: codeRequestSchema,
    response: noContentSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/api/auth/password-reset',
    body: codeConfirmationSchema,
    response: sessionSchema,
  },
  signOut: { method: 'POST', path: '/api/auth/sign-out', response: noContentSchema },
  getAccount: { method: 'GET', path: '/api/account', response: accountSchema },
  deleteAccount: {
    method: 'POST',
    path: '/api/account/delete',
    body: accountDeletionSchema,
    response: noContentSchema,
  },
} satisfies Record<string, Endpoint>;

/** The web dashboard's variants set an `HttpOnly` cookie, so that no script sees the session token. */
export const cookieAuthEndpoints = {
  signUp: { ...authEndpoints.signUp, path: '/api/web/sign-up', response: accountSchema },
  signIn: { ...authEndpoints.signIn, path: '/api/web/sign-in', response: accountSchema },
  resetPassword: { ...authEndpoints.resetPassword, path: '/api/web/password-reset', response: accountSchema },
} satisfies Record<string, Endpoint>;
