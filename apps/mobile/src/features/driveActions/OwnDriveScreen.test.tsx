import { act, screen } from '@testing-library/react-native';

import { storeDrive } from '../../../test/data/storeDrive';
import { storeVehicle } from '../../../test/data/storeVehicle';
import { setDatabaseReadOnly } from '../../../test/runtime/setDatabaseReadOnly';
import { renderApp } from '../../../test/screens/renderApp';
import { storeSyncedDrive } from '../../../test/sync/storeSyncedDrive';

/** Opens the drive "Track session", which `prepare` stores, from History. */
async function openDrive(prepare = ({ runtime }) => storeDrive(runtime.database)) {
  const app = await renderApp({ url: '/history', prepare });

  async function enterName(name: string) {
    await app.pressButton('Rename');
    await app.fillField('Name', name);
  }

  await app.pressButton('Open Track session');
  await screen.findByRole('heading', { name: 'Highlights' });
  return { ...app, enterName };
}

function openDamagedDrive(damageSql: string) {
  return openDrive(async ({ runtime, services }) => {
    await storeDrive(runtime.database);
    await services.sqlDatabase.runStatement(damageSql);
  });
}

describe('opening a drive', () => {
  it('says so when the drive does not exist', async () => {
    await renderApp({ url: '/drives/unknown' });

    expect(await screen.findByText('This drive is no longer here')).toBeOnTheScreen();
  });

  it('computes a damaged overview again and stores it', async () => {
    const { runtime } = await openDamagedDrive("UPDATE drive_overviews SET overview = '{'");

    expect(
      await runtime.database.selectRows('SELECT json_valid(overview) AS isValid FROM drive_overviews'),
    ).toEqual([{ isValid: 1 }]);
  });

  it('downloads samples that are only online', async () => {
    await openDrive(async (app) =>
      app.runtime.driveRepository.removeLocalSamples(await storeSyncedDrive(app)),
    );

    expect(screen.getByText('3099')).toBeOnTheScreen();
  });

  it('offers no share link without an account', async () => {
    await openDrive();

    expect(screen.queryByText('Share link')).not.toBeOnTheScreen();
  });

  it('opens the share link sheet for a signed-in owner', async () => {
    const { pressButton } = await openDrive(storeSyncedDrive);

    await pressButton('Share link');

    expect(await screen.findByText('Share this drive')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('saves the trimmed name and shows it in History', async () => {
    const { enterName, pressButton } = await openDrive();

    await enterName('  New tune ');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('New tune', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('refuses a blank name beside the field', async () => {
    const { enterName, pressButton } = await openDrive();

    await enterName('  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when the write fails', async () => {
    const { enterName, pressButton, services } = await openDrive();
    await setDatabaseReadOnly(services, true);

    await enterName('New tune');
    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('New tune')).toBeOnTheScreen();
  });

  it('asks before closing discards the typed name', async () => {
    const { enterName, pressButton } = await openDrive();

    await enterName('New tune');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('New tune')).toBeOnTheScreen();
  });
});

describe('assigning a vehicle', () => {
  it('shows the chosen vehicle in the header', async () => {
    const { user, pressButton, runtime, services } = await openDrive();
    await act(() => storeVehicle({ runtime, services }, { id: 'silvia', name: 'Silvia S15' }));

    await pressButton('Assign vehicle');
    await user.press(await screen.findByRole('radio', { name: 'Silvia S15' }));

    expect(await screen.findByText('Today 11:05 · Silvia S15 · 0:00')).toBeOnTheScreen();
  });

  it('assigns the first vehicle once it has been added', async () => {
    const { pressButton, fillField } = await openDrive();
    await pressButton('Assign vehicle');
    await pressButton('Add vehicle');

    await fillField('Name', 'Silvia S15');
    await pressButton('Save');

    expect(await screen.findByText(/^1 drive/)).toBeOnTheScreen();
  });

  it('leads to the vehicle form when there is no vehicle', async () => {
    const { pressButton, getPathname } = await openDrive();

    await pressButton('Assign vehicle');
    await pressButton('Add vehicle');

    expect(getPathname()).toBe('/vehicles/new');
  });
});

describe('exporting', () => {
  it('shares an MSL file', async () => {
    const { pressButton, services } = await openDrive();

    await pressButton('Export for MegaLogViewer');

    expect(services.fileExporter.sharedFiles).toMatchObject([
      { fileName: 'drive-2027-01-08-1105.msl', text: expect.stringMatching(/^Time\t/) },
    ]);
  });

  it('reports full storage', async () => {
    const { pressButton, services } = await openDrive();
    services.fileExporter.setStorageFull(true);

    await pressButton('Export CSV');

    expect(screen.getByText("Couldn't export. Free up storage and try again.")).toBeOnTheScreen();
  });

  it('says that a damaged chunk is blank in the file', async () => {
    const { pressButton } = await openDamagedDrive("UPDATE drive_samples SET chunk = '{'");

    await pressButton('Export CSV');

    expect(screen.getByText('The damaged part of this drive is blank in the file.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('returns to History without the drive', async () => {
    const { pressButton } = await openDrive();

    await pressButton('Delete drive');
    await pressButton('Delete');

    expect(await screen.findByText(/No drives yet/)).toBeOnTheScreen();
  });

  it('says that the online copy of a synced drive goes too', async () => {
    const { pressButton } = await openDrive(storeSyncedDrive);

    await pressButton('Delete drive');

    expect(screen.getByText(/Its online copy and its share links are deleted too/)).toBeOnTheScreen();
  });
});

describe('while the car moves', () => {
  it.each(['Rename', 'Assign vehicle', 'Delete drive'])('refuses "%s" with "Parked only"', async (name) => {
    const { pressButton, runtime } = await openDrive();
    act(() => runtime.parkedLock.reportGpsSpeed(50, 0));

    await pressButton(name);

    expect(screen.getByText('Parked only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  it('disables a confirmation that was already open', async () => {
    const { pressButton, runtime } = await openDrive();
    await pressButton('Delete drive');

    act(() => runtime.parkedLock.reportGpsSpeed(50, 0));

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});
