import { randomUUID } from 'node:crypto';

import { buildAlertEvent, buildTestDrive, buildVehicle } from '../../apps/server/test/testData';
import { describeEachBackend } from './backends';

describeEachBackend('SyncApi', (backend) => {
  let token: string;
  beforeEach(async () => {
    ({ token } = await backend.createAccount());
  });

  /** Upserts a drive of three chunks and puts the chunks at `chunkIndexes`. */
  async function startUpload(chunkIndexes: number[], overrides = {}) {
    const { drive, chunks, ...completion } = await buildTestDrive({
      alertEvents: [buildAlertEvent()],
      ...overrides,
    });
    await backend.syncApi.upsertDrive(token, drive);
    for (const index of chunkIndexes) await backend.syncApi.putChunk(token, drive.id, index, chunks[index]);
    return { drive, chunks, completion };
  }

  async function uploadDrive(overrides = {}) {
    const upload = await startUpload([0, 1, 2], overrides);
    await backend.syncApi.completeDrive(token, upload.drive.id, upload.completion);
    return upload;
  }

  it('lists the chunks that an upload still lacks', async () => {
    const { drive } = await startUpload([1]);

    expect(await backend.syncApi.upsertDrive(token, drive)).toEqual({
      status: 'stored',
      drive,
      isUploadComplete: false,
      missingChunkIndexes: [0, 2],
    });
  });

  it('refuses to complete a drive with a missing chunk', async () => {
    const { drive, completion } = await startUpload([0, 2]);

    await expect(backend.syncApi.completeDrive(token, drive.id, completion)).rejects.toMatchObject({
      status: 409,
    });
  });

  it.each([0, 3])('refuses the last chunk at chunkIndex %i', async (chunkIndex) => {
    const { drive, chunks } = await startUpload([]);

    await expect(backend.syncApi.putChunk(token, drive.id, chunkIndex, chunks[2])).rejects.toMatchObject({
      status: 422,
    });
  });

  it('hides a drive until its upload is complete', async () => {
    const { drive } = await startUpload([0, 1, 2]);

    expect((await backend.syncApi.getSnapshot(token)).drives).toEqual([]);
    await expect(backend.syncApi.getDriveCompletion(token, drive.id)).rejects.toMatchObject({ status: 404 });
  });

  it('returns a completed drive as it was sent', async () => {
    const { drive, chunks, completion } = await uploadDrive();

    expect((await backend.syncApi.getSnapshot(token)).drives).toEqual([drive]);
    expect(await backend.syncApi.getDriveCompletion(token, drive.id)).toEqual(completion);
    expect(await backend.syncApi.getChunks(token, drive.id, { firstChunkIndex: 0, chunkCount: 5 })).toEqual(
      chunks,
    );
  });

  it('never replaces a stored chunk', async () => {
    const { drive, chunks } = await uploadDrive();

    await backend.syncApi.putChunk(token, drive.id, 1, chunks[0]);

    expect(await backend.syncApi.getChunks(token, drive.id, { firstChunkIndex: 1, chunkCount: 1 })).toEqual([
      chunks[1],
    ]);
  });

  it('ignores a repeated completion', async () => {
    const { drive, completion } = await uploadDrive();

    await backend.syncApi.completeDrive(token, drive.id, { ...completion, alertEvents: [buildAlertEvent()] });

    expect(await backend.syncApi.getDriveCompletion(token, drive.id)).toEqual(completion);
  });

  describe.each([
    { updatedAt: 999, expectedName: 'Stored' },
    { updatedAt: 1_000, expectedName: 'Stored' },
    { updatedAt: 1_001, expectedName: 'Sent' },
  ])('an upsert with updatedAt $updatedAt over 1000', ({ updatedAt, expectedName }) => {
    it(`returns the drive named ${expectedName}`, async () => {
      const { drive } = await uploadDrive({ name: 'Stored', updatedAt: 1_000 });

      const result = await backend.syncApi.upsertDrive(token, { ...drive, name: 'Sent', updatedAt });

      expect(result).toMatchObject({ drive: { name: expectedName }, isUploadComplete: true });
    });

    it(`returns the vehicle named ${expectedName}`, async () => {
      const vehicle = buildVehicle({ name: 'Stored', updatedAt: 1_000 });
      await backend.syncApi.upsertVehicle(token, vehicle);

      const result = await backend.syncApi.upsertVehicle(token, { ...vehicle, name: 'Sent', updatedAt });

      expect(result).toMatchObject({ vehicle: { name: expectedName } });
    });
  });

  it('keeps a drive deleted whatever the timestamps', async () => {
    const { drive } = await uploadDrive();
    await backend.syncApi.deleteDrive(token, drive.id);

    const result = await backend.syncApi.upsertDrive(token, {
      ...drive,
      updatedAt: Date.parse('2999-01-01'),
    });

    expect(result).toEqual({ status: 'deleted' });
    expect(await backend.syncApi.getSnapshot(token)).toMatchObject({
      drives: [],
      deletedDriveIds: [drive.id],
    });
  });

  it('keeps a tombstone for a vehicle that it never stored', async () => {
    const vehicle = buildVehicle();

    await backend.syncApi.deleteVehicle(token, vehicle.id);

    expect(await backend.syncApi.upsertVehicle(token, vehicle)).toEqual({ status: 'deleted' });
  });

  it('keeps the drives of a deleted vehicle', async () => {
    const vehicle = buildVehicle();
    await backend.syncApi.upsertVehicle(token, vehicle);
    const { drive } = await uploadDrive({ vehicleId: vehicle.id });

    await backend.syncApi.deleteVehicle(token, vehicle.id);

    expect(await backend.syncApi.getSnapshot(token)).toEqual({
      vehicles: [],
      deletedVehicleIds: [vehicle.id],
      drives: [{ ...drive, vehicleId: null }],
      deletedDriveIds: [],
    });
  });

  it('refuses a drive of an unknown vehicle', async () => {
    await expect(startUpload([], { vehicleId: randomUUID() })).rejects.toMatchObject({
      status: 422,
      field: 'vehicleId',
    });
  });

  it.each([
    ['upsertDrive', ({ drive }) => [drive]],
    ['putChunk', ({ drive, chunks }) => [drive.id, 0, chunks[0]]],
    ['completeDrive', ({ drive, completion }) => [drive.id, completion]],
    ['deleteDrive', ({ drive }) => [drive.id]],
    ['getDriveCompletion', ({ drive }) => [drive.id]],
    ['getChunks', ({ drive }) => [drive.id, { firstChunkIndex: 0, chunkCount: 1 }]],
  ])("rejects %s for another owner's drive with 404", async (methodName, getParameters) => {
    const upload = await uploadDrive();
    const otherAccount = await backend.createAccount();

    await expect(
      backend.syncApi[methodName](otherAccount.token, ...getParameters(upload)),
    ).rejects.toMatchObject({ status: 404 });
  });
});
