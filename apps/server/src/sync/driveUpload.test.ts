import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { createRemoteChunkReader } from '@engine-telemetry/core/api/remoteChunkReader';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import { COLUMN_KEYS } from '@engine-telemetry/core/drives/sampleChunk';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';
import type { TestAccount } from '../../test/testAccount';
import { buildAlertEvent, buildChunks, buildTestDrive } from '../../test/testData';

const server = setUpTestServer();

/** Upserts a drive of three chunks, and stores the middle one. */
async function startPartialUpload() {
  const owner = await server.createAccount();
  const upload = await buildTestDrive();
  const params = { driveId: upload.drive.id };
  await owner.sendRequest(syncEndpoints.upsertDrive, { params, body: upload.drive });
  await owner.sendRequest(syncEndpoints.putChunk, {
    params: { ...params, chunkIndex: 1 },
    body: upload.chunks[1]!,
  });
  return { ...upload, owner, params };
}

function readChunks(owner: TestAccount, driveId: string, chunkCount: number) {
  const reader = createRemoteChunkReader((query) =>
    owner.sendRequest(driveEndpoints.getChunks, { params: { driveId }, query }),
  );
  return reader(0, chunkCount);
}

describe('an incomplete upload', () => {
  it('lists its missing chunks', async () => {
    const { owner, params, drive } = await startPartialUpload();

    const result = await owner.sendRequest(syncEndpoints.upsertDrive, { params, body: drive });

    expect(result).toEqual({ status: 'stored', drive, isUploadComplete: false, missingChunkIndexes: [0, 2] });
  });

  it('cannot be completed', async () => {
    const { owner, params, overview } = await startPartialUpload();

    const result = owner.sendRequest(syncEndpoints.completeDrive, {
      params,
      body: { overview, alertEvents: [] },
    });

    await expect(result).rejects.toMatchObject({ status: 409 });
  });

  it('cannot be read', async () => {
    const { owner, params } = await startPartialUpload();

    await expect(owner.sendRequest(driveEndpoints.getDrive, { params })).rejects.toMatchObject({
      status: 404,
    });
    await expect(readChunks(owner, params.driveId, 3)).rejects.toMatchObject({ status: 404 });
  });

  it('is in no list', async () => {
    const { owner } = await startPartialUpload();

    expect(await owner.sendRequest(syncEndpoints.getSnapshot, {})).toMatchObject({ drives: [] });
    expect(await owner.sendRequest(driveEndpoints.listDrives, { query: {} })).toMatchObject({ drives: [] });
  });

  it('cannot be shared', async () => {
    const { owner, drive } = await startPartialUpload();

    await expect(owner.createShareLink(drive.id)).rejects.toMatchObject({ status: 409 });
  });
});

describe('a complete upload', () => {
  it('returns the drive, the overview and the alert events as they were sent', async () => {
    const { owner, params, drive, overview, alertEvents } = await createOwnerFixture(server);

    expect(await owner.sendRequest(driveEndpoints.getDrive, { params })).toEqual({
      drive: { ...drive, vehicleName: 'Silvia S15' },
      overview,
      alertEvents,
      role: 'owner',
      includeRoute: true,
    });
  });

  it('needs no chunk for a rename', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    const body = { ...drive, name: 'Renamed', updatedAt: drive.updatedAt + 1 };

    const result = await owner.sendRequest(syncEndpoints.upsertDrive, { params, body });

    expect(result).toEqual({
      status: 'stored',
      drive: body,
      isUploadComplete: true,
      missingChunkIndexes: [],
    });
  });

  it('is stored once when it is sent twice at the same time', async () => {
    const owner = await server.createAccount();
    const upload = await buildTestDrive({ alertEvents: [buildAlertEvent()] });

    await Promise.all([owner.uploadDrive(upload), owner.uploadDrive(upload)]);

    const detail = await owner.sendRequest(driveEndpoints.getDrive, { params: { driveId: upload.drive.id } });
    expect(detail.alertEvents).toEqual(upload.alertEvents);
    expect(await readChunks(owner, upload.drive.id, 3)).toEqual(upload.chunks);
  });

  it('keeps a stored chunk when other samples are sent', async () => {
    const { owner, drive, chunks } = await createOwnerFixture(server);

    await owner.sendRequest(syncEndpoints.putChunk, {
      params: { driveId: drive.id, chunkIndex: 0 },
      body: { sampleCount: 600, columns: {} },
    });

    expect(await readChunks(owner, drive.id, 3)).toEqual(chunks);
  });

  it('refuses a different sample count', async () => {
    const { owner, params, drive } = await createOwnerFixture(server);
    const body = { ...drive, sampleCount: 5, updatedAt: drive.updatedAt + 1 };

    await expect(owner.sendRequest(syncEndpoints.upsertDrive, { params, body })).rejects.toMatchObject({
      status: 409,
      field: 'sampleCount',
    });
  });
});

describe('the limits allow', () => {
  it('a 4 h drive of 240 chunks', async () => {
    const { owner, drive, chunks } = await createOwnerFixture(server, { chunks: buildChunks(144_000) });

    // toEqual takes seconds for this many values.
    expect(JSON.stringify(await readChunks(owner, drive.id, 240))).toBe(JSON.stringify(chunks));
  });

  it('a drive without samples', async () => {
    const { owner, params } = await createOwnerFixture(server, { chunks: [], alertEvents: [] });

    expect(await owner.sendRequest(driveEndpoints.getDrive, { params })).toMatchObject({
      drive: { sampleCount: 0 },
    });
  });

  it('a chunk with the longest numbers in every column', async () => {
    const { owner, params } = await startPartialUpload();
    const column = Array<number>(600).fill(-Math.PI / 1e6);
    const body = { sampleCount: 600, columns: Object.fromEntries(COLUMN_KEYS.map((key) => [key, column])) };

    await expect(
      owner.sendRequest(syncEndpoints.putChunk, { params: { ...params, chunkIndex: 0 }, body }),
    ).resolves.toBeUndefined();
  });

  it('10,000 alert events', async () => {
    const owner = await server.createAccount();
    const upload = await buildTestDrive();

    await owner.uploadDrive({
      ...upload,
      alertEvents: Array.from({ length: 10_000 }, () => buildAlertEvent()),
    });

    const detail = await owner.sendRequest(driveEndpoints.getDrive, { params: { driveId: upload.drive.id } });
    expect(detail.alertEvents).toHaveLength(10_000);
  });
});
