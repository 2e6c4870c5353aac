import { createNodeSqlDatabase } from '../../dev/fakes/nodeSqlDatabase';
import { openDatabase } from './database';
import { createInterfaceRepository } from './interfaceRepository';

const LOGGER = { id: 'logger', displayName: 'EMULOGGER' };
const BRIDGE = { id: 'bridge', displayName: 'HMSoft' };

async function createRepositoryWithLogger() {
  const repository = createInterfaceRepository(await openDatabase(createNodeSqlDatabase()));
  await repository.rememberInterface(LOGGER, 1_000);
  await repository.setScale(LOGGER.id, 'usesAlternativeSpeedScale', true);
  await repository.markOilPressureReported(LOGGER.id);
  return repository;
}

it('remembers only the latest interface, with default settings', async () => {
  const repository = await createRepositoryWithLogger();

  await repository.rememberInterface(BRIDGE, 2_000);

  expect(await repository.findRememberedInterface()).toEqual({
    ...BRIDGE,
    vehicleId: null,
    lastConnectedAt: 2_000,
    scales: { usesAlternativeSpeedScale: false, usesAlternativeTpsScale: false },
    hasReportedOilPressure: false,
  });
});

it('restores the settings of an interface that is paired again', async () => {
  const repository = await createRepositoryWithLogger();
  await repository.rememberInterface(BRIDGE, 2_000);

  await repository.rememberInterface(LOGGER, 3_000);

  expect(await repository.findRememberedInterface()).toMatchObject({
    scales: { usesAlternativeSpeedScale: true, usesAlternativeTpsScale: false },
    hasReportedOilPressure: true,
  });
});

it('discards the settings of a forgotten interface', async () => {
  const repository = await createRepositoryWithLogger();

  await repository.forgetInterface(LOGGER.id);
  await repository.rememberInterface(LOGGER, 2_000);

  expect(await repository.findRememberedInterface()).toMatchObject({ hasReportedOilPressure: false });
});
