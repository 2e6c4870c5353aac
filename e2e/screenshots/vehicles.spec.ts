import { expect } from '@playwright/test';

import { LONG_VEHICLE_NAME } from '../support/longContent';
import { storePhoneDrive } from '../support/phone/phoneDrives';
import { overrideChannels, storePhoneVehicle } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';

async function addDrivesAndSecondVehicle(phone) {
  const [vehicle] = await phone.runInApp(({ runtime }) => runtime.vehicleRepository.listVehicles());
  for (const seed of [1, 2, 3]) await storePhoneDrive(phone, { seed, vehicleId: vehicle.id });
  await storePhoneVehicle(phone, { name: 'Weekend car', make: 'Mazda', model: 'MX-5', year: 1994 });
}

test('vehicles', async ({ page, phone, captureScreen, hasLongContent }) => {
  const vehicleName = hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15';
  await phone.launchApp();
  await rememberInterface(phone);

  await phone.openRoute('/vehicles');
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await captureScreen('vehicles-empty');

  await phone.pressButton('Add your car');
  await phone.fillField('Make', 'Nissan');
  await phone.fillField('Model', 'Silvia');
  await phone.fillField('Year', '99');
  await phone.pressButton('Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('vehicle-new-invalid');

  await phone.fillField('Name', vehicleName);
  await phone.fillField('Year', '1999');
  await phone.pressButton('Save');
  await expect(page.getByText('1999 Nissan Silvia')).toBeVisible();
  await addDrivesAndSecondVehicle(phone);
  await expect(page.getByText('Weekend car')).toBeVisible();
  await captureScreen('vehicles');

  await phone.pressButton(/Silvia S15/);
  await expect(page.getByText('Edit details')).toBeVisible();
  await captureScreen('vehicle');

  await phone.pressButton('Delete vehicle');
  await expect(page.getByText('will stay in History')).toBeVisible();
  await captureScreen('vehicle-delete');
  await phone.pressButton('Cancel');

  await phone.pressButton('Edit details');
  await expect(page.getByText('Edit vehicle')).toBeVisible();
  await captureScreen('vehicle-edit');

  await overrideChannels(phone, { speed: 50 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureScreen('vehicle-edit-parked-only');

  await phone.openRoute('/vehicles/deleted-id');
  await expect(page.getByRole('button', { name: 'Show vehicles' })).toBeVisible();
  await captureScreen('vehicle-deleted');
});
