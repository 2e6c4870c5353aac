import { ApiError } from '@engine-telemetry/core/api/apiErrors';

import { OIL_ALERT_EVENT } from '../../../../test/data/storeDrive';
import { THREE_CHUNKS } from '../../../../test/sync/syncData';
import { createSyncedDriveFixture, createSyncFixture } from '../../../../test/sync/syncPhone';

describe('pushDrive', () => {
  it('sends no samples for a rename', async () => {
    const { phone, driveId } = await createSyncedDriveFixture();

    await phone.renameDrive(driveId, 'Qualifying');
    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual(['getSnapshot', 'upsertDrive']);
  });

  it('counts a drive as online only after completion', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.interceptOnce('completeDrive', () => new Promise(() => undefined));

    const driveId = await phone.storeDrive();
    await phone.services.clock.advanceTime(0);

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'uploading', hasOnlineCopy: false });
  });

  it('reports progress after each chunk', async () => {
    const { phone } = await createSyncFixture();
    const fractions = [];
    phone.runtime.syncEngine.store.subscribe(({ upload }) => fractions.push(upload?.driveFraction));

    await phone.storeDrive();
    await phone.waitForSync();

    expect(fractions.filter(Number.isFinite)).toEqual([0, 1 / 3, 2 / 3, 1]);
  });

  it('uploads a drive without samples', async () => {
    const { phone } = await createSyncFixture();

    const driveId = await phone.storeDrive({ chunks: [] });
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('uploads a damaged chunk as a gap', async () => {
    const { phone } = await createSyncFixture();
    phone.requests.runDuring('upsertDrive', () =>
      phone.services.sqlDatabase.runStatement("UPDATE drive_samples SET chunk = '{' WHERE chunk_index = 1"),
    );

    const driveId = await phone.storeDrive();
    await phone.waitForSync();

    expect(await phone.readServerChunks(driveId)).toEqual([
      THREE_CHUNKS[0],
      { sampleCount: 600, columns: {} },
      THREE_CHUNKS[2],
    ]);
  });

  it('uploads a drive with a chunk of the wrong length', async () => {
    const { phone } = await createSyncFixture();

    const driveId = await phone.storeDrive({ chunks: [THREE_CHUNKS[2], THREE_CHUNKS[0]] });
    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ syncState: 'synced' });
  });

  it('sends no more alert events than the server accepts', async () => {
    const { phone } = await createSyncFixture();
    const completeDrive = jest.spyOn(phone.services.syncApi, 'completeDrive');
    const alertEvents = Array.from({ length: 10_001 }, () => ({
      ...OIL_ALERT_EVENT,
      id: phone.services.createUuid(),
    }));

    await phone.storeDrive({ chunks: [THREE_CHUNKS[2]], alertEvents });
    await phone.waitForSync();

    expect(completeDrive.mock.calls[0][2].alertEvents).toHaveLength(10_000);
  });

  it('computes a damaged overview again', async () => {
    const { server, phone } = await createSyncFixture();
    phone.services.networkMonitor.setOnline(false);
    const driveId = await phone.storeDrive();
    const overview = await phone.runtime.driveRepository.readOverview(driveId);
    await phone.services.sqlDatabase.runStatement("UPDATE drive_overviews SET overview = '{'");

    await phone.restoreNetwork();

    const completion = await phone.runtime.accountSession.sendAuthenticated((token) =>
      server.syncApi.getDriveCompletion(token, driveId),
    );
    expect(completion.overview).toEqual(overview);
  });

  it('never completes a drive that is deleted during its upload', async () => {
    const { phone } = await createSyncFixture();
    const driveId = await phone.storeDrive();
    phone.requests.runDuring('putChunk', () => phone.runtime.driveRepository.deleteDrive(driveId));

    await phone.waitForSync();

    expect(phone.requests.sentMethodNames).toEqual([
      'getSnapshot',
      'upsertDrive',
      'putChunk',
      'getSnapshot',
      'deleteDrive',
    ]);
  });

  it('sends an edit that was made while the earlier version was being refused', async () => {
    const { phone } = await createSyncFixture();
    const driveId = await phone.storeDrive();
    phone.requests.interceptOnce('upsertDrive', async () => {
      await phone.renameDrive(driveId, 'Qualifying');
      throw new ApiError({ status: 422, message: 'Choose another name.' });
    });

    await phone.waitForSync();

    expect(await phone.findDrive(driveId)).toMatchObject({ name: 'Qualifying', syncState: 'synced' });
  });
});
