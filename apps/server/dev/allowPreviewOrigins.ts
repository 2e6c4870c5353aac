import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** The phone app's browser preview runs on another port. On a phone, requests are not subject to CORS. */
export async function allowPreviewOrigins(app: FastifyInstance): Promise<void> {
  await app.register(fastifyCors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Date'],
  });
}
