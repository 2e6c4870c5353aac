import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import supertest from 'supertest';

import type { DriveUpload } from '../dev/buildDriveUpload';
import type { TestAccount } from './testAccount';
import { buildAlertEvent, buildChunks, buildTestDrive } from './testData';

/** Sends `body` unchanged as JSON, so it can hold what `JSON.stringify` cannot write. */
export type RawClient = (method: 'put' | 'post', path: string, body: string | Buffer) => supertest.Test;

export function createRawClient(serverUrl: string, { token }: TestAccount): RawClient {
  const client = supertest(serverUrl);
  return (method, path, body) =>
    client[method](path)
      .auth(token, { type: 'bearer' })
      .type('json')
      .serialize((value) => value)
      .send(body);
}

/** Upserts a drive of two samples, and sends none of its chunks. */
export async function startUpload(owner: TestAccount): Promise<DriveUpload & { drivePath: string }> {
  const upload = await buildTestDrive({
    chunks: buildChunks(2),
    alertEvents: [buildAlertEvent({ elapsedMs: 0 })],
  });
  const { drive } = upload;
  await owner.sendRequest(syncEndpoints.upsertDrive, { params: { driveId: drive.id }, body: drive });
  return { ...upload, drivePath: `/api/drives/${drive.id}` };
}
