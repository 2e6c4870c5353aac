/** The phone sends its session token as a bearer token, and the web dashboard as a cookie. */
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../config';
import { SESSION_LIFETIME_MS } from './sessionQueries';

const COOKIE_NAME = 'engine_telemetry_session';

export function getSessionToken({ method, headers, cookies }: FastifyRequest): string | undefined {
  if (headers.authorization !== undefined) return /^Bearer (\S+)$/i.exec(headers.authorization)?.[1];

  // SameSite still sends the cookie from a sibling subdomain or another port.
  const isCrossOrigin = (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin';
  return isCrossOrigin && method !== 'GET' ? undefined : cookies[COOKIE_NAME];
}

export function setSessionCookie(reply: FastifyReply, token: string, { publicUrl }: Config): void {
  reply.setCookie(COOKIE_NAME, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / 1_000,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, { path: '/' });
}
