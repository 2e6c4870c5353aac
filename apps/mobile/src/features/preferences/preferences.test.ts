import { createNodeServices } from '../../../dev/nodeServices';
import { setDatabaseReadOnly } from '../../../test/runtime/setDatabaseReadOnly';
import { startTestRuntime } from '../../../test/runtime/startTestRuntime';

it('keeps a changed preference after a restart', async () => {
  const { services, runtime } = await startTestRuntime();
  await runtime.preferences.updatePreferences({ tileOrder: ['lambda'] });

  const secondLaunch = await startTestRuntime({
    services: createNodeServices({ sqlDatabase: services.sqlDatabase }),
  });

  expect(secondLaunch.runtime.preferences.store.getState().tileOrder).toEqual(['lambda']);
});

it('resets only the preference whose stored value is invalid', async () => {
  const { runtime } = await startTestRuntime({ preferences: { appearance: 'purple', gpsEnabled: true } });

  expect(runtime.preferences.store.getState()).toMatchObject({ appearance: 'dark', gpsEnabled: true });
});

it('does not apply a change that could not be written', async () => {
  const { services, runtime } = await startTestRuntime();
  await setDatabaseReadOnly(services, true);

  await Promise.allSettled([runtime.preferences.updatePreferences({ appearance: 'light' })]);

  expect(runtime.preferences.store.getState().appearance).toBe('dark');
});
