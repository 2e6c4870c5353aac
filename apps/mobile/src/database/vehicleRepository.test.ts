import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import { storeGeneratedDrive } from '../../dev/simulator/storeGeneratedDrive';
import { rememberInterface } from '../../test/runtime/rememberInterface';
import { startTestRuntime } from '../../test/runtime/startTestRuntime';

const DETAILS = { name: 'Silvia', make: 'Nissan', model: 'S15', year: 1999 };
const VEHICLE = { ...DETAILS, id: '7d0c2c5e-6a51-4f0b-9a43-2f1f0e8c9b11', ownerId: null, createdAt: 5_000 };

async function startWithVehicle() {
  const app = await startTestRuntime();
  await rememberInterface(app);
  const repository = app.runtime.vehicleRepository;
  await repository.createVehicle(VEHICLE, SERIAL_LOGGER.id);
  const storeDrive = (startedAt) =>
    storeGeneratedDrive(app, { vehicleId: VEHICLE.id, startedAt, durationMs: 1_000 });
  return { ...app, repository, storeDrive };
}

it('orders vehicles by name, ignoring case', async () => {
  const { repository } = await startWithVehicle();

  await repository.createVehicle({ ...VEHICLE, id: 'second', name: 'daily' });

  expect((await repository.listVehicles()).map(({ name }) => name)).toEqual(['daily', 'Silvia']);
});

it('names the remembered interface of a vehicle', async () => {
  const { repository } = await startWithVehicle();

  expect(await repository.findVehicle(VEHICLE.id)).toMatchObject({ interfaceName: 'EMULOGGER' });
});

it('counts only the drives that are not deleted', async () => {
  const { repository, runtime, storeDrive } = await startWithVehicle();
  await storeDrive(10_000);

  await runtime.driveRepository.deleteDrive(await storeDrive(20_000));

  expect(await repository.findVehicle(VEHICLE.id)).toMatchObject({ driveCount: 1, lastDriveAt: 10_000 });
});

it('totals the drives whose summary is readable', async () => {
  const { repository, services, storeDrive } = await startWithVehicle();
  const summaries = [
    '{"distanceKm":10.5,"maxSpeed":180,"maxBoost":null}',
    '{"distanceKm":4,"maxSpeed":95,"maxBoost":1.2}',
    '{"distanceKm":',
  ];
  for (const summary of summaries) {
    const driveId = await storeDrive(10_000);
    await services.sqlDatabase.runStatement('UPDATE drives SET summary = ? WHERE id = ?', [summary, driveId]);
  }

  expect(await repository.getTotals(VEHICLE.id)).toEqual({ distanceKm: 14.5, maxSpeed: 180, maxBoost: 1.2 });
});

it('increases updatedAt when the clock has been set back', async () => {
  const { repository } = await startWithVehicle();

  await repository.updateVehicle(VEHICLE.id, { ...DETAILS, name: 'Track car' }, 1_000);

  expect(await repository.findVehicle(VEHICLE.id)).toMatchObject({ name: 'Track car', updatedAt: 5_001 });
});

describe('deleteVehicle', () => {
  it('leaves a tombstone', async () => {
    const { repository, runtime } = await startWithVehicle();

    await repository.deleteVehicle(VEHICLE.id, 9_000);

    expect(await runtime.database.selectRows('SELECT deleted, updated_at FROM vehicles')).toEqual([
      { deleted: 1, updated_at: 9_000 },
    ]);
  });

  it('keeps the drives, without a vehicle', async () => {
    const { repository, runtime, storeDrive } = await startWithVehicle();
    const driveId = await storeDrive(10_000);

    await repository.deleteVehicle(VEHICLE.id, 20_000);

    expect(await runtime.driveRepository.findDrive(driveId)).toMatchObject({ vehicleId: null });
  });

  it('keeps the interface, without a vehicle', async () => {
    const { repository, runtime } = await startWithVehicle();

    await repository.deleteVehicle(VEHICLE.id, 9_000);

    expect(await runtime.interfaceRepository.findRememberedInterface()).toMatchObject({ vehicleId: null });
  });

  it('makes a later edit reject', async () => {
    const { repository } = await startWithVehicle();

    await repository.deleteVehicle(VEHICLE.id, 9_000);

    await expect(repository.updateVehicle(VEHICLE.id, DETAILS, 10_000)).rejects.toThrow('does not exist');
  });
});
