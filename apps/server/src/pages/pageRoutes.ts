/** Serves the built web dashboard: its files, its single-page app and the page of a share link. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Dependencies } from '../dependencies';
import { readDriveDetail } from '../drives/driveQueries';
import { createNotFoundError } from '../http/httpErrors';
import type { FindRequestUser } from '../http/router';
import { findLinkAccess, LINK_UNAVAILABLE_TEXT } from '../shareLinks/shareLinkQueries';
import { renderPage } from './renderPage';

/** The name of a file under assets/ holds a hash of its content. */
const ASSET_CACHE_OPTIONS = { maxAge: '1y', immutable: true };

interface Page {
  fileName: string;
  linkedDrive: DriveDetail | null;
  title?: string;
}

export async function registerPageRoutes(
  app: FastifyInstance,
  { database, clock, config }: Dependencies,
  findRequestUser: FindRequestUser,
): Promise<void> {
  await app.register(fastifyStatic, { root: config.webDirectory, serve: false, preCompressed: true });

  async function sendPage(
    reply: FastifyReply,
    { fileName, linkedDrive, title }: Page,
  ): Promise<FastifyReply> {
    const [template, user] = await Promise.all([
      readFile(path.join(config.webDirectory, fileName), 'utf8'),
      findRequestUser(reply.request),
    ]);
    const html = renderPage(template, { mapTiles: config.mapTiles, user, linkedDrive }, title);
    return reply.type('text/html; charset=utf-8').send(html);
  }

  app.get<{ Params: { token: string } }>('/s/:token', async ({ params }, reply) => {
    const access = await findLinkAccess(database, params.token, clock.getEpochMs());
    if (access === null) {
      return sendPage(reply.status(404), {
        fileName: 'share.html',
        linkedDrive: null,
        title: LINK_UNAVAILABLE_TEXT,
      });
    }
    const linkedDrive = await readDriveDetail(database, access);
    return sendPage(reply, { fileName: 'share.html', linkedDrive, title: linkedDrive.drive.name });
  });

  app.get<{ Params: { '*': string } }>('/*', async ({ params: { '*': relativePath } }, reply) => {
    const extension = path.extname(relativePath);
    // The HTML files are templates, which do not work without their page data.
    if (relativePath.startsWith('api/') || extension === '.html') throw createNotFoundError();
    if (extension === '') return sendPage(reply, { fileName: 'index.html', linkedDrive: null });
    return reply.sendFile(relativePath, relativePath.startsWith('assets/') ? ASSET_CACHE_OPTIONS : {});
  });
}
