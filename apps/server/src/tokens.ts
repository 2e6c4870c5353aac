import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** The database holds only this digest, so a copy of it opens no session and no share link. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
