import { NetworkError } from '@engine-telemetry/core/api/apiErrors';

import { OIL_ALERT_EVENT } from '../../apps/mobile/test/data/storeDrive';
import { THREE_CHUNKS } from '../../apps/mobile/test/sync/syncData';
import { startSignedInPhone } from '../../apps/mobile/test/sync/syncPhone';
import { describeEachBackend } from './backends';

const DRIVE_UPLOAD_REQUESTS = ['upsertDrive', 'putChunk', 'putChunk', 'putChunk', 'completeDrive'];
const SYNC_REQUESTS = [
  'getSnapshot',
  'deleteVehicle',
  'deleteDrive',
  'upsertVehicle',
  ...DRIVE_UPLOAD_REQUESTS,
  ...DRIVE_UPLOAD_REQUESTS,
];
const FAILURES = SYNC_REQUESTS.flatMap((methodName, requestIndex) =>
  ['before', 'after'].map((phase) => ({ methodName, requestIndex, phase })),
);

/** Fails one request before or after the server commits it. Returns the list of the chunks that reach the server. */
function failRequest(phone, { requestIndex, phase }) {
  const deliveredChunkKeys: string[] = [];
  let requestCount = 0;
  phone.requests.interceptAll(async (sendRequest, { methodName, parameters }) => {
    const isTarget = requestCount++ === requestIndex;
    if (isTarget && phase === 'before') throw new NetworkError();
    const response = await sendRequest();
    const [, driveId, chunkIndex] = parameters;
    if (methodName === 'putChunk') deliveredChunkKeys.push(`${driveId}/${chunkIndex}`);
    if (isTarget) throw new NetworkError();
    return response;
  });
  return deliveredChunkKeys;
}

describeEachBackend('An interrupted sync', (backend) => {
  async function startOwnerPhone() {
    const { credentials } = await backend.createAccount();
    return startSignedInPhone(backend, credentials);
  }

  /** An offline phone that has to send two deletes, a vehicle and two drives. */
  async function createUnsentChangesFixture() {
    const phone = await startOwnerPhone();
    const deletedVehicleId = await phone.storeVehicle('Sold car');
    const deletedDriveId = await phone.storeDrive({ chunks: [] });
    await phone.waitForSync();

    phone.services.networkMonitor.setOnline(false);
    await phone.deleteVehicle(deletedVehicleId);
    await phone.runtime.driveRepository.deleteDrive(deletedDriveId);
    const vehicleId = await phone.storeVehicle();
    const row = { vehicle_id: vehicleId };
    const driveIds = [
      await phone.storeDrive({ row, alertEvents: [OIL_ALERT_EVENT] }),
      await phone.storeDrive({ row }),
    ];
    await phone.waitForSync();
    phone.requests.clearLog();

    const expectedSnapshot = {
      vehicles: [{ id: vehicleId }],
      drives: [{ vehicleId }, { vehicleId }],
      deletedVehicleIds: [deletedVehicleId],
      deletedDriveIds: [deletedDriveId],
    };
    return { phone, driveIds, expectedSnapshot };
  }

  it('has the requests that the failure table covers', async () => {
    const { phone } = await createUnsentChangesFixture();

    await phone.restoreNetwork();

    expect(phone.requests.sentMethodNames).toEqual(SYNC_REQUESTS);
  });

  it.each(FAILURES)(
    'delivers each chunk once when request $requestIndex ($methodName) fails $phase the commit',
    async (failure) => {
      const { phone, driveIds, expectedSnapshot } = await createUnsentChangesFixture();
      const deliveredChunkKeys = failRequest(phone, failure);
      await phone.restoreNetwork();
      expect(phone.runtime.syncEngine.store.getState().error).toBeInstanceOf(NetworkError);

      await phone.syncNow();

      expect(await phone.listDrives()).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
      expect(await phone.getServerSnapshot()).toMatchObject(expectedSnapshot);
      for (const driveId of driveIds) {
        expect(await phone.readServerChunks(driveId)).toEqual(THREE_CHUNKS);
        expect(await phone.readLocalChunks(driveId)).toEqual(THREE_CHUNKS);
      }
      expect(deliveredChunkKeys).toHaveLength(6);
    },
  );

  it.each(['getSnapshot', 'upsertDrive', 'putChunk', 'completeDrive'])(
    'keeps a rename made during %s',
    async (methodName) => {
      const phone = await startOwnerPhone();
      const driveId = await phone.storeDrive();
      phone.requests.runDuring(methodName, () => phone.renameDrive(driveId, 'Qualifying'));

      await phone.waitForSync();

      expect(await phone.findDrive(driveId)).toMatchObject({ name: 'Qualifying', syncState: 'synced' });
      expect((await phone.getServerSnapshot()).drives).toMatchObject([{ name: 'Qualifying' }]);
    },
  );

  it('keeps a rename made during upsertVehicle', async () => {
    const phone = await startOwnerPhone();
    const vehicleId = await phone.storeVehicle();
    phone.requests.runDuring('upsertVehicle', () => phone.renameVehicle(vehicleId, 'Drift car'));

    await phone.waitForSync();

    expect((await phone.getServerSnapshot()).vehicles).toMatchObject([{ name: 'Drift car' }]);
  });
});
