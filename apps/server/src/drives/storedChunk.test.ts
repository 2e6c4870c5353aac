import { gzipSync } from 'node:zlib';

import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import supertest from 'supertest';

import { setUpTestServer } from '../../test/setUpTestServer';
import { buildTestDrive } from '../../test/testData';

const CHUNK = { sampleCount: 2, columns: { rpm: [900, null] } };

const server = setUpTestServer();

it.each([
  ['uncompressed', 'identity', JSON.stringify(CHUNK)],
  ['with a byte order mark', 'gzip', gzipSync(`\uFEFF${JSON.stringify(CHUNK)}`)],
  ['with an unknown key', 'gzip', gzipSync(JSON.stringify({ ...CHUNK, lat: 50.3 }))],
])('returns exactly the samples of a chunk that was sent %s', async (_description, encoding, body) => {
  const owner = await server.createAccount();
  const { drive, overview } = await buildTestDrive({ chunks: [CHUNK], alertEvents: [] });
  const params = { driveId: drive.id };
  await owner.sendRequest(syncEndpoints.upsertDrive, { params, body: drive });
  await supertest(server.url)
    .put(`/api/drives/${drive.id}/chunks/0`)
    .auth(owner.token, { type: 'bearer' })
    .type('json')
    .set('Content-Encoding', encoding)
    .serialize((value) => value)
    .send(body);
  await owner.sendRequest(syncEndpoints.completeDrive, { params, body: { overview, alertEvents: [] } });

  const query = { firstChunkIndex: 0, chunkCount: 1 };
  const response = await supertest(server.url)
    .get(`/api/drives/${drive.id}/chunks`)
    .query(query)
    .auth(owner.token, { type: 'bearer' });

  expect(response.body).toEqual({ chunks: [CHUNK] });
});
