import { act, screen } from '@testing-library/react-native';

import { SERIAL_LOGGER } from '../../../dev/fakes/fakePeripherals';
import { rememberInterface } from '../../../test/runtime/rememberInterface';
import { renderApp } from '../../../test/screens/renderApp';

/** Three valid frames, with one damaged frame before the last. */
const NOTIFICATIONS_HEX = ['01a30d7a2b01a3', '0d7a2b', '01a30d7a0001a30d7a2b'];

function renderDiagnostics() {
  return renderApp({
    url: '/settings/diagnostics',
    async prepare(app) {
      await rememberInterface(app);
      for (const hex of NOTIFICATIONS_HEX) {
        await app.services.clock.advanceTime(250);
        app.services.bluetoothAdapter.emitNotification(SERIAL_LOGGER.id, Buffer.from(hex, 'hex'));
      }
    },
  });
}

it('shows the state of the link', async () => {
  await renderDiagnostics();

  expect(await screen.findByText('−52 dBm')).toBeOnTheScreen();
  expect(screen.getByText('Engine data is arriving')).toBeOnTheScreen();
  expect(screen.getByText('C4:7F:51:0A:93:E2')).toBeOnTheScreen();
});

it('shows the error and no signal after a disconnect', async () => {
  const { advanceTime, services } = await renderDiagnostics();
  await screen.findByText('−52 dBm');

  await act(async () => services.bluetoothAdapter.setPeripheralInRange(SERIAL_LOGGER.id, false));
  await advanceTime(1_000);

  expect(screen.getByText('The connection timed out')).toBeOnTheScreen();
  expect(screen.queryByText('−52 dBm')).not.toBeOnTheScreen();
});

it('copies a report with every field', async () => {
  const { advanceTime, services, user } = await renderDiagnostics();
  await advanceTime(1_000);

  await user.press(screen.getByRole('button', { name: 'Copy report' }));
  await screen.findByText('Report copied');

  expect(services.systemUi.store.getState().copiedText.split('\n')).toEqual(
    expect.arrayContaining([
      'Adapter: On',
      'Permission: Granted',
      'Remembered device: C4:7F:51:0A:93:E2',
      'Signal: −52 dBm',
      'Frames per second: 3',
      'Decode errors: 1',
      'Reconnects: 0',
      'Last error: None',
    ]),
  );
});

it('shares the notifications as they arrived', async () => {
  const { advanceTime, services, user } = await renderDiagnostics();

  await user.press(screen.getByRole('button', { name: 'Share raw data' }));
  await advanceTime(0);

  expect(services.fileExporter.sharedFiles).toEqual([
    {
      fileName: 'raw-data-2027-01-08-1420.csv',
      mimeType: 'text/csv',
      text: 't_ms,hex\n0,01a30d7a2b01a3\n250,0d7a2b\n500,01a30d7a0001a30d7a2b\n',
    },
  ]);
});

it('says when the raw data cannot be written', async () => {
  const { services, user } = await renderDiagnostics();
  services.fileExporter.setStorageFull(true);

  await user.press(screen.getByRole('button', { name: 'Share raw data' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't share the data/);
});

it('has no raw data to share before a notification has arrived', async () => {
  await renderApp({ url: '/settings/diagnostics' });

  expect(screen.getByRole('button', { name: 'Share raw data' })).toBeDisabled();
});
