import {
  authEndpoints,
  cookieAuthEndpoints,
  type Session,
  type User,
} from '@engine-telemetry/core/api/authEndpoints';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import type { Router } from '../http/router';
import { createCodeService } from './codeService';
import { createPasswordService } from './passwordService';
import { deleteSession } from './sessionQueries';
import { clearSessionCookie, getSessionToken, setSessionCookie } from './sessionTransport';

/** An IPv6 client controls a whole /64, which therefore counts as one address. */
function getClientIp(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function addAuthRoutes(router: Router, dependencies: Dependencies, logger: FastifyBaseLogger): void {
  const { sendCode, confirmCode } = createCodeService(dependencies, logger);
  const { signIn, deleteAccount } = createPasswordService(dependencies);

  function startCookieSession(reply: FastifyReply, { user, token }: Session): { user: User } {
    setSessionCookie(reply, token, dependencies.config);
    return { user };
  }

  router.addPublicRoute(authEndpoints.sendSignUpCode, ({ body, request }) =>
    sendCode('signUp', body.email, getClientIp(request)),
  );
  router.addPublicRoute(authEndpoints.sendPasswordResetCode, ({ body, request }) =>
    sendCode('passwordReset', body.email, getClientIp(request)),
  );

  router.addPublicRoute(authEndpoints.signUp, ({ body, request }) =>
    confirmCode('signUp', body, getClientIp(request)),
  );
  router.addPublicRoute(authEndpoints.resetPassword, ({ body, request }) =>
    confirmCode('passwordReset', body, getClientIp(request)),
  );
  router.addPublicRoute(authEndpoints.signIn, ({ body, request }) => signIn(body, getClientIp(request)));

  router.addPublicRoute(cookieAuthEndpoints.signUp, async ({ body, request, reply }) =>
    startCookieSession(reply, await confirmCode('signUp', body, getClientIp(request))),
  );
  router.addPublicRoute(cookieAuthEndpoints.resetPassword, async ({ body, request, reply }) =>
    startCookieSession(reply, await confirmCode('passwordReset', body, getClientIp(request))),
  );
  router.addPublicRoute(cookieAuthEndpoints.signIn, async ({ body, request, reply }) =>
    startCookieSession(reply, await signIn(body, getClientIp(request))),
  );

  // Public, so that signing out of an expired session succeeds.
  router.addPublicRoute(authEndpoints.signOut, async ({ request, reply }) => {
    const token = getSessionToken(request);
    if (token === undefined) return;
    await deleteSession(dependencies.database, token);
    clearSessionCookie(reply);
  });

  router.addUserRoute(authEndpoints.getAccount, ({ user }) => Promise.resolve({ user }));

  router.addUserRoute(authEndpoints.deleteAccount, async ({ user, body, request, reply }) => {
    await deleteAccount(user, body.password, getClientIp(request));
    clearSessionCookie(reply);
  });
}
