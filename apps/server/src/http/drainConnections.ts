import type { FastifyInstance } from 'fastify';

/** `app.close()` ends only idle connections. One with a request in progress would stay open for keep-alive. */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
}
