import { CHANNEL_KEYS } from '@engine-telemetry/core/telemetry/channels';
import { screen } from '@testing-library/react-native';

import { storeGeneratedDrive } from '../../dev/simulator/storeGeneratedDrive';
import { connectSimulator } from '../runtime/connectSimulator';
import { renderApp } from '../screens/renderApp';

describe('acceptance check 6: record without GPS', () => {
  async function recordWithLocationDenied() {
    const app = await renderApp({
      preferences: { gpsEnabled: true },
      prepare(startedApp) {
        startedApp.services.locationProvider.permissionStore.setState({ status: 'denied' });
        return connectSimulator(startedApp);
      },
    });
    await app.user.press(screen.getByRole('button', { name: 'Record' }));
    await app.advanceTime(30_000);
    await app.user.press(screen.getByRole('button', { name: 'Stop' }));
    await screen.findByRole('heading', { name: 'Highlights' });
    return app;
  }

  it('shows "No route recorded" in Drive detail', async () => {
    await recordWithLocationDenied();

    expect(screen.getByText('No route recorded')).toBeOnTheScreen();
  });

  it('lists the drive in History with the samples from 0 s to 30 s', async () => {
    const { user, runtime } = await recordWithLocationDenied();

    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(screen.getByLabelText('History'));

    expect(await screen.findByText('0:30')).toBeOnTheScreen();
    expect(
      await runtime.driveRepository.listDrives({ vehicleId: null, cursor: null, limit: 2 }),
    ).toMatchObject([{ sampleCount: 301 }]);
  });
});

describe('acceptance check 11: export', () => {
  it('shares a CSV with t_ms, all channels and one row per sample', async () => {
    const { user, services, advanceTime } = await renderApp({
      url: '/history',
      prepare: (app) => storeGeneratedDrive(app, { name: 'Shakedown', durationMs: 130_000 }),
    });

    await user.press(await screen.findByRole('button', { name: 'Open Shakedown' }));
    await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
    await advanceTime(0);

    const [file] = services.fileExporter.sharedFiles;
    const [header, ...rows] = file.text.trimEnd().split('\n');
    expect(file.fileName).toBe('drive-2027-01-08-1417.csv');
    expect(header.split(',')).toEqual(['t_ms', ...CHANNEL_KEYS, 'lat', 'lon']);
    expect(rows).toHaveLength(1300);
  });
});
