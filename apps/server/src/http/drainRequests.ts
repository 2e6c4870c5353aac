import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` wait for the requests in progress before `forceCloseConnections` ends every connection.
 * Without that option, Node waits for a connection that has sent no request, as browsers open in advance.
 */
export function drainRequestsOnClose(app: FastifyInstance): void {
  const pendingResponses = new Set<ServerResponse>();
  app.addHook('onRequest', (_request, { raw: response }, done) => {
    pendingResponses.add(response);
    response.once('close', () => pendingResponses.delete(response));
    done();
  });
  app.addHook('preClose', async () => {
    await Promise.all([...pendingResponses].map((response) => once(response, 'close')));
  });
}
