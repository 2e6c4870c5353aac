import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';

import { addAuthRoutes } from './auth/authRoutes';
import { resumeSession } from './auth/sessionQueries';
import { getSessionToken } from './auth/sessionTransport';
import type { Dependencies } from './dependencies';
import { addDriveRoutes } from './drives/driveRoutes';
import { MINUTE_MS } from './durations';
import { addGrantRoutes } from './grants/grantRoutes';
import { addHealthRoute } from './health/healthRoute';
import { drainRequestsOnClose } from './http/drainRequests';
import { handleError } from './http/errorHandler';
import { createNotFoundError } from './http/httpErrors';
import { registerJsonBodyParser } from './http/jsonBody';
import { logSerializers } from './http/logSerializers';
import { createRouter, type FindRequestUser } from './http/router';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerPageRoutes } from './pages/pageRoutes';
import { addShareLinkRoutes } from './shareLinks/shareLinkRoutes';
import { addSyncRoutes } from './sync/syncRoutes';
import { addVehicleRoutes } from './vehicles/vehicleRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 32 * 1_024;

interface AppOptions extends Dependencies {
  /** Receives the JSON log lines instead of standard output. */
  logStream?: FastifyLoggerOptions['stream'];
}

/** Assembles the HTTP server. The caller listens, and closes the database after the server. */
export async function createApp({ logStream, ...dependencies }: AppOptions): Promise<FastifyInstance> {
  const { database, clock, config } = dependencies;
  const app = fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: logStream },
    trustProxy: config.trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    forceCloseConnections: true,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));
  drainRequestsOnClose(app);

  await registerSecurityHeaders(app, config);
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  registerJsonBodyParser(app);

  const findRequestUser: FindRequestUser = async (request) => {
    const token = getSessionToken(request);
    return token === undefined ? null : resumeSession(database, token, clock.getEpochMs());
  };

  const router = createRouter(app, findRequestUser);
  addAuthRoutes(router, dependencies, app.log);
  addSyncRoutes(router, dependencies);
  addVehicleRoutes(router, dependencies);
  addDriveRoutes(router, dependencies);
  addGrantRoutes(router, dependencies);
  addShareLinkRoutes(router, dependencies);
  await registerPageRoutes(app, dependencies, findRequestUser);
  addHealthRoute(app, dependencies);

  return app;
}
