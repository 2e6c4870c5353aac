import { hash, verify } from '@node-rs/argon2';

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1_024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode accented letters, so secrets are compared in one normal form. */
const UNICODE_FORM = 'NFKC';

/** Hashes a password or a verification code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Takes as long without a `storedHash` as with one, so the response time reveals no account. */
export async function verifySecret(storedHash: string | undefined, secret: string): Promise<boolean> {
  if (storedHash !== undefined) return verify(storedHash, secret.normalize(UNICODE_FORM));
  await hashSecret(secret);
  return false;
}
