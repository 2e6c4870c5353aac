import { screen } from '@testing-library/react-native';

import { setDatabaseFull } from '../../../../dev/simulator/setDatabaseFull';
import { renderLiveApp } from '../../../../test/screens/renderLiveApp';

async function pressRecord(channelOverrides = {}) {
  const app = await renderLiveApp({ channelOverrides });
  await app.user.press(screen.getByRole('button', { name: 'Record' }));
  await app.advanceTime(3_000);
  return app;
}

it('shows the elapsed time and the sample count', async () => {
  await pressRecord();

  expect(screen.getByRole('timer', { name: 'Recording, 0:03, 30 samples' })).toBeOnTheScreen();
});

it('stays on the dashboard after Stop while the car moves', async () => {
  const { user, advanceTime, getPathname } = await pressRecord({ speed: 80 });

  await user.press(screen.getByRole('button', { name: 'Stop' }));
  await advanceTime(0);

  expect(screen.getByText('Drive saved')).toBeOnTheScreen();
  expect(getPathname()).toBe('/');
});

it('keeps recording after a double tap on Record', async () => {
  const { runtime, user, advanceTime } = await renderLiveApp();

  await user.press(screen.getByRole('button', { name: 'Record' }));
  await advanceTime(300);
  await user.press(screen.getByRole('button', { name: 'Stop' }));

  expect(runtime.recorder.store.getState().status).toBe('recording');
});

it('starts no new drive after a double tap on Stop', async () => {
  const { runtime, user, advanceTime } = await pressRecord({ speed: 80 });

  await user.press(screen.getByRole('button', { name: 'Stop' }));
  await advanceTime(300);
  await user.press(screen.getByRole('button', { name: 'Record' }));

  expect(runtime.recorder.store.getState().status).toBe('idle');
});

it('tells the driver when the drive cannot be saved', async () => {
  const { runtime, advanceTime } = await pressRecord();

  await setDatabaseFull(runtime.database, true);
  await advanceTime(15_000);

  expect(screen.getByText("Can't save this drive")).toBeOnTheScreen();
});

it('shows that it is waiting after 10 minutes without data', async () => {
  const { services, advanceTime } = await pressRecord();

  services.ecuSimulator.store.setState({ isSendingFrames: false });
  await advanceTime(601_000);

  expect(screen.getByText('A new drive starts by itself')).toBeOnTheScreen();
});

it('leads from the GPS indicator to the system settings when location is denied', async () => {
  const { services, user, advanceTime } = await renderLiveApp();
  services.locationProvider.permissionStore.setState({ status: 'denied' });

  await user.press(screen.getByRole('button', { name: 'GPS is off' }));
  await user.press(screen.getByRole('switch', { name: 'Record route' }));
  await advanceTime(0);
  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(services.systemUi.store.getState().settingsOpenCount).toBe(1);
});
