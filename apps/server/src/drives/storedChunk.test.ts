import { gzipSync } from 'node:zlib';

import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import supertest from 'supertest';

import { createRawClient, startUpload } from '../../test/rawRequests';
import { setUpTestServer } from '../../test/setUpTestServer';

const CHUNK = { sampleCount: 2, columns: { rpm: [900, null] } };

const server = setUpTestServer();

it.each([
  ['uncompressed', 'identity', JSON.stringify(CHUNK)],
  ['with a byte order mark', 'gzip', gzipSync(`\uFEFF${JSON.stringify(CHUNK)}`)],
  ['with an unknown key', 'gzip', gzipSync(JSON.stringify({ ...CHUNK, lat: 50.3 }))],
])('returns exactly the samples of a chunk that was sent %s', async (_description, encoding, body) => {
  const owner = await server.createAccount();
  const sendBody = createRawClient(server.url, owner);
  const { drive, drivePath, overview } = await startUpload(owner);
  const params = { driveId: drive.id };
  await sendBody('put', `${drivePath}/chunks/0`, body).set('Content-Encoding', encoding);
  await owner.sendRequest(syncEndpoints.completeDrive, { params, body: { overview, alertEvents: [] } });

  const query = { firstChunkIndex: 0, chunkCount: 1 };
  const response = await supertest(server.url)
    .get(`${drivePath}/chunks`)
    .query(query)
    .auth(owner.token, { type: 'bearer' });

  expect(response.body).toEqual({ chunks: [CHUNK] });
});
