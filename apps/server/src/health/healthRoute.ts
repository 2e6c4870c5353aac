import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';

export function addHealthRoute(app: FastifyInstance, { database }: Dependencies): void {
  // A load balancer polls this route, so only its failures are logged.
  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      return reply.status(503).send({ status: 'unavailable' });
    }
  });
}
