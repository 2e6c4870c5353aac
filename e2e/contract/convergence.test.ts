import { NetworkError } from '@engine-telemetry/core/api/apiErrors';
import fc from 'fast-check';

import { startSignedInPhone } from '../../apps/mobile/test/sync/syncPhone';
import { describeEachBackend } from './backends';

// One test sends several thousand requests to the real server.
jest.setTimeout(300_000);

const DAY_MS = 24 * 3_600_000;
const CHUNKS = [{ sampleCount: 2, columns: { rpm: [900, 3_450] } }];

/** Each gets one of the phone's drives and vehicles, when it has any, and the ids of the drives that must survive. */
const OPERATIONS = {
  createVehicle: ({ phone, name }) => phone.storeVehicle(name),
  renameVehicle: ({ phone, vehicle, name }) => vehicle && phone.renameVehicle(vehicle.id, name),
  deleteVehicle: ({ phone, vehicle }) => vehicle && phone.deleteVehicle(vehicle.id),
  renameDrive: ({ phone, drive, name }) => drive && phone.renameDrive(drive.id, name),
  assignVehicle: ({ phone, drive, vehicle }) =>
    drive &&
    phone.runtime.driveRepository.assignVehicle(
      drive.id,
      vehicle?.id ?? null,
      phone.services.clock.getEpochMs(),
    ),
  async recordDrive({ phone, vehicle, name, expectedDriveIds }) {
    expectedDriveIds.add(
      await phone.storeDrive({ name, chunks: CHUNKS, row: { vehicle_id: vehicle?.id ?? null } }),
    );
  },
  async deleteDrive({ phone, drive, expectedDriveIds }) {
    if (drive === undefined) return;
    expectedDriveIds.delete(drive.id);
    await phone.runtime.driveRepository.deleteDrive(drive.id);
  },
  sync: ({ phone }) => syncOnce(phone),
  async syncWithLostResponses({ phone }) {
    phone.requests.interceptAll(async (sendRequest, { methodName }) => {
      const response = await sendRequest();
      if (methodName !== 'getSnapshot') throw new NetworkError();
      return response;
    });
    await syncOnce(phone);
    phone.requests.stopIntercepting();
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  // Edits are the most frequent, so that rows live long enough for conflicts and ties.
  operationName: fc.oneof(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom('renameDrive', 'renameVehicle'),
  ),
  rowIndex: fc.nat(5),
  delayMs: fc.constantFrom(0, 0, 0, 60_000),
});
const clockSkewArbitrary = fc.constantFrom(0, 60_000, DAY_MS, -365 * DAY_MS);

/** The phones are offline between syncs, so that their edits conflict. */
async function syncOnce(phone) {
  await phone.restoreNetwork();
  phone.services.networkMonitor.setOnline(false);
}

async function readPhoneRows(phone) {
  return { drives: await phone.listDrives(), vehicles: await phone.runtime.vehicleRepository.listVehicles() };
}

function getSyncedFields({ drives, vehicles }) {
  const entries = [...drives, ...vehicles].map(({ id, name, vehicleId, updatedAt }) => [
    id,
    { name, vehicleId, updatedAt },
  ]);
  return Object.fromEntries(entries);
}

/** Selects by name, because ids are random and a seed must always give the same steps. */
function selectRow(rows, rowIndex) {
  return rows.sort((first, second) => first.name.localeCompare(second.name))[rowIndex % rows.length];
}

describeEachBackend('Two phones with skewed clocks', (backend) => {
  async function runSteps(clockSkewMs, steps) {
    const { credentials, token } = await backend.createAccount();
    const phones = [
      await startSignedInPhone(backend, credentials),
      await startSignedInPhone(backend, credentials),
    ];
    phones[1].services.clock.shiftEpoch(clockSkewMs);
    const row = { vehicle_id: await phones[0].storeVehicle() };
    const expectedDriveIds = new Set([await phones[0].storeDrive({ chunks: CHUNKS, row })]);
    for (const phone of phones) await syncOnce(phone);

    for (const [stepIndex, { phoneIndex, operationName, rowIndex, delayMs }] of steps.entries()) {
      phones.forEach(({ services }) => services.clock.shiftEpoch(delayMs));
      const phone = phones[phoneIndex];
      const { drives, vehicles } = await readPhoneRows(phone);
      const drive = selectRow(drives, rowIndex);
      const vehicle = selectRow(vehicles, rowIndex);
      await OPERATIONS[operationName]({ phone, drive, vehicle, name: `Step ${stepIndex}`, expectedDriveIds });
      await phone.waitForSync();
    }

    for (const phone of [...phones, phones[0]]) await syncOnce(phone);
    return { phones, expectedDriveIds, snapshot: await backend.syncApi.getSnapshot(token) };
  }

  it('converge after random edits and deletes, and lose no drive', async () => {
    const property = fc.asyncProperty(
      clockSkewArbitrary,
      fc.array(stepArbitrary, { minLength: 4, maxLength: 24, size: 'max' }),
      async (clockSkewMs, steps) => {
        const { phones, expectedDriveIds, snapshot } = await runSteps(clockSkewMs, steps);

        expect(new Set(snapshot.drives.map(({ id }) => id))).toEqual(expectedDriveIds);
        for (const phone of phones) {
          const rows = await readPhoneRows(phone);
          expect(getSyncedFields(rows)).toEqual(getSyncedFields(snapshot));
          expect(rows.drives.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
        }
      },
    );

    await fc.assert(property, { seed: 5, numRuns: 100 });
  });
});
