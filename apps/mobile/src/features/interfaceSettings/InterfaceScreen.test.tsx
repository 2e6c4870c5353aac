import { screen } from '@testing-library/react-native';

import { storeVehicle } from '../../../test/data/storeVehicle';
import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { renderApp } from '../../../test/screens/renderApp';

function renderInterfaceSettings({ speed = 0 } = {}) {
  return renderApp({
    url: '/settings/interface',
    async prepare(app) {
      await storeVehicle(app);
      await connectSimulator(app, { speed });
    },
  });
}

it('corrects the live speed when its switch is turned on', async () => {
  const { advanceTime, runtime, user } = await renderInterfaceSettings({ speed: 8 });

  await user.press(screen.getByRole('switch', { name: 'Speed reads 4× too high' }));
  await advanceTime(500);

  expect(runtime.liveGauges.store.getState().gauges.speed.value).toBe(2);
});

it('assigns the interface to an existing vehicle', async () => {
  const { user } = await renderInterfaceSettings();

  await user.press(screen.getByText('Vehicle'));
  await user.press(await screen.findByRole('radio', { name: 'Silvia S15' }));

  expect(await screen.findByRole('button', { name: /Silvia S15/ })).toBeOnTheScreen();
});

it('forgets the interface after a confirmation', async () => {
  const { user } = await renderInterfaceSettings();

  await user.press(screen.getByRole('button', { name: 'Forget this interface' }));
  await user.press(screen.getByRole('button', { name: 'Forget' }));

  expect(await screen.findByText('No interface connected')).toBeOnTheScreen();
});

it('is locked while the car moves', async () => {
  await renderInterfaceSettings({ speed: 50 });

  expect(screen.getByText('Parked only')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Forget this interface' })).toBeDisabled();
});
