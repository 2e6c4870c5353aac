import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';

const SELF = "'self'";
const NONE = "'none'";

/** Returns the CSP source of a Leaflet URL template, in which `{s}` stands for any subdomain. */
function getTileSource(urlTemplate: string): string {
  const { protocol, host } = new URL(urlTemplate);
  return `${protocol}//${host.replace(/^.*\{s\}[^.]*/, '*')}`;
}

export async function registerSecurityHeaders(app: FastifyInstance, { mapTiles }: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        styleSrc: [SELF],
        fontSrc: [SELF],
        // Leaflet cancels a tile request by assigning a data: image.
        imgSrc: [SELF, 'data:', ...(mapTiles === null ? [] : [getTileSource(mapTiles.url)])],
        connectSrc: [SELF],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        formAction: [SELF],
        baseUri: [NONE],
        frameAncestors: [NONE],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
  });

  // Static files set their own Cache-Control. Everything else is private.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
    done();
  });
}
