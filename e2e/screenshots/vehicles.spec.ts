import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phoneTest';
import { rememberInterface } from '../support/rememberInterface';

const LONG_VEHICLE_NAME = 'Silvia S15 Spec-R time attack build 2027';

async function addDrivesAndSecondVehicle({ runtime, services, storeGeneratedDrive }) {
  const [{ id: vehicleId }] = await runtime.vehicleRepository.listVehicles();
  for (const seed of [1, 2, 3]) await storeGeneratedDrive({ seed, vehicleId });
  await runtime.vehicleRepository.createVehicle({
    id: services.createUuid(),
    ownerId: null,
    name: 'Weekend car',
    make: 'Mazda',
    model: 'MX-5',
    year: 1994,
    createdAt: services.clock.getEpochMs(),
  });
}

test('vehicles', async ({ page, phone, captureScreen, hasLongContent }) => {
  const vehicleName = hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15';
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const fillField = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await phone.launchApp();
  await rememberInterface(phone);

  await phone.openRoute('/vehicles');
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await captureScreen('vehicles-empty');

  await pressButton('Add your car');
  await fillField('Make', 'Nissan');
  await fillField('Model', 'Silvia');
  await fillField('Year', '99');
  await pressButton('Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('vehicle-new-invalid');

  await fillField('Name', vehicleName);
  await fillField('Year', '1999');
  await pressButton('Save');
  await expect(page.getByText('1999 Nissan Silvia')).toBeVisible();
  await phone.runInApp(addDrivesAndSecondVehicle);
  await expect(page.getByText('Weekend car')).toBeVisible();
  await captureScreen('vehicles');

  await pressButton(vehicleName);
  await expect(page.getByText('Edit details')).toBeVisible();
  await captureScreen('vehicle');

  await pressButton('Delete vehicle');
  await expect(page.getByText('will stay in History')).toBeVisible();
  await captureScreen('vehicle-delete');
  await pressButton('Cancel');

  await pressButton('Edit details');
  await expect(page.getByText('Edit vehicle')).toBeVisible();
  await captureScreen('vehicle-edit');

  await phone.runInApp(({ services }) => services.ecuSimulator.overrideChannels({ speed: 50 }));
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureScreen('vehicle-edit-parked-only');

  await phone.openRoute('/vehicles/deleted-id');
  await expect(page.getByRole('button', { name: 'Show vehicles' })).toBeVisible();
  await captureScreen('vehicle-deleted');
});
