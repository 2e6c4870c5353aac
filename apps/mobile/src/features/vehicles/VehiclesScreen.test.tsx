import { screen } from '@testing-library/react-native';

import { storeGeneratedDrive } from '../../../dev/simulator/storeGeneratedDrive';
import { storeVehicle } from '../../../test/data/storeVehicle';
import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { setDatabaseReadOnly } from '../../../test/runtime/setDatabaseReadOnly';
import { renderApp } from '../../../test/screens/renderApp';

const ACCOUNT = { id: '0b9f6a52-3c1d-4e87-b0a4-6d2e91c7f358', email: 'owner@example.com' };

async function storeVehicleWithDrive(app) {
  await storeGeneratedDrive(app, { vehicleId: await storeVehicle(app) });
}

function renderVehicles(options) {
  return renderApp({ url: '/vehicles', ...options });
}

async function renderNamedForm(options) {
  const app = await renderVehicles(options);
  await app.pressButton('Add your car');
  await app.fillField('Name', 'Track car');
  return app;
}

describe('creating', () => {
  it('lists the new vehicle with the interface that had none', async () => {
    const { pressButton } = await renderNamedForm({ prepare: connectSimulator });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Track car/ })).toHaveTextContent(/EMULOGGER/);
  });

  it('gives the vehicle to the signed-in user', async () => {
    const { pressButton, runtime } = await renderNamedForm({ preferences: { account: ACCOUNT } });

    await pressButton('Save');

    expect(await runtime.vehicleRepository.listVehicles()).toMatchObject([{ ownerId: ACCOUNT.id }]);
  });

  it('shows an error for each invalid field', async () => {
    const { fillField, pressButton } = await renderVehicles({ url: '/vehicles/new' });

    await fillField('Year', '99');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a year from 1886 to 2100.')).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    const { pressButton, services } = await renderNamedForm();
    await setDatabaseReadOnly(services, true);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Track car');
  });

  it('asks before it discards typed text', async () => {
    const { pressButton } = await renderNamedForm();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('locks an open form when the car starts to move', async () => {
    const { advanceTime, services } = await renderNamedForm({ prepare: connectSimulator });

    services.ecuSimulator.overrideChannels({ speed: 50 });
    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it('shows an edit in the list', async () => {
  const { fillField, pressButton } = await renderVehicles({ prepare: storeVehicle });
  await pressButton(/Silvia S15/);
  await pressButton('Edit details');

  await fillField('Year', '2002');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /2002 Nissan Silvia/ })).toBeOnTheScreen();
});

it('opens History filtered to the vehicle', async () => {
  const { pressButton } = await renderVehicles({ prepare: storeVehicleWithDrive });
  await pressButton(/Silvia S15/);

  await pressButton(/^Drives/);

  expect(await screen.findByRole('radio', { name: 'Silvia S15' })).toBeChecked();
});

describe('deleting', () => {
  async function renderConfirmation(prepare, preferences) {
    const app = await renderVehicles({ prepare, preferences });
    await app.pressButton(/Silvia S15/);
    await app.pressButton('Delete vehicle');
    return app;
  }

  it('returns to the list without the vehicle', async () => {
    const { pressButton } = await renderConfirmation(storeVehicle);

    await pressButton('Delete');

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  });

  it('says that the drives are kept', async () => {
    await renderConfirmation(storeVehicleWithDrive);

    expect(screen.getByText("Its 1 drive will stay in History. This can't be undone.")).toBeOnTheScreen();
  });

  it('says that the online copy of a synced vehicle goes too', async () => {
    async function storeSyncedVehicle(app) {
      await storeVehicle(app, { ownerId: ACCOUNT.id });
      await app.services.sqlDatabase.runStatement('UPDATE vehicles SET synced_updated_at = updated_at');
    }

    await renderConfirmation(storeSyncedVehicle, { account: ACCOUNT });

    expect(screen.getByText(/Its online copy is deleted too/)).toBeOnTheScreen();
  });
});

describe.each([
  { state: 'signed in', account: ACCOUNT, expectedCount: 1 },
  { state: 'without an account', account: null, expectedCount: 0 },
])('sharing, $state', ({ account, expectedCount }) => {
  it(`has ${expectedCount} "Shared with me" rows`, async () => {
    await renderVehicles({ preferences: { account } });

    expect(screen.queryAllByText('Shared with me')).toHaveLength(expectedCount);
  });

  it(`has ${expectedCount} "Access" rows`, async () => {
    const { pressButton } = await renderVehicles({ prepare: storeVehicle, preferences: { account } });

    await pressButton(/Silvia S15/);
    await screen.findByText('Edit details');

    expect(screen.queryAllByText('Access')).toHaveLength(expectedCount);
  });
});
