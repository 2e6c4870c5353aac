import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../apps/server/test/testData';
import { webTest as test } from '../support/web/webTest';

test('signing in by keyboard leads to the page that was asked for', async ({ page, dashboard, owner }) => {
  await dashboard.openPath('/vehicles');

  await page.getByLabel('E-mail').pressSequentially(` ${owner.user.email.toUpperCase()} `);
  await page.keyboard.press('Tab');
  await page.keyboard.type(TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Vehicles');
});

test('a wrong password is refused beside its field', async ({ page, dashboard, owner }) => {
  dashboard.allowFailedRequests(403);
  await dashboard.openPath('/sign-in');

  await dashboard.submitForm({ 'E-mail': owner.user.email, Password: 'wrong password' }, 'Sign in');

  await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(
    'The e-mail address or password is wrong.',
  );
});

test('signing in offline says so and keeps what was typed', async ({ page, context, dashboard }) => {
  dashboard.allowFailedRequests('ERR_INTERNET_DISCONNECTED');
  await dashboard.openPath('/sign-in');
  await context.setOffline(true);

  await dashboard.submitForm({ 'E-mail': 'owner@example.com', Password: TEST_PASSWORD }, 'Sign in');

  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(page.getByLabel('E-mail')).toHaveValue('owner@example.com');
});

test('an invited mechanic signs up and finds the vehicle', async ({ page, dashboard, server, owner }) => {
  const vehicle = await owner.uploadVehicle();
  await owner.inviteGrantee(vehicle.id, 'tuner@example.com');
  await dashboard.openPath('/shared');

  await page.getByRole('link', { name: 'Create an account' }).click();
  await dashboard.submitForm({ 'E-mail': 'Tuner@example.com', Password: TEST_PASSWORD }, 'Send code');
  await expect(page.getByLabel('Code')).toBeFocused();
  await dashboard.submitForm(
    { Code: ` ${server.mailer.getLatestCode('tuner@example.com')} ` },
    'Create account',
  );

  await expect(page.getByRole('link', { name: /Silvia S15/ })).toContainText('Shared by owner@example.com');
});

test('a wrong code is refused beside its field', async ({ page, dashboard, server }) => {
  dashboard.allowFailedRequests(403);
  await dashboard.openPath('/sign-up');
  await dashboard.submitForm({ 'E-mail': 'tuner@example.com', Password: TEST_PASSWORD }, 'Send code');
  await expect(page.getByLabel('Code')).toBeFocused();
  const wrongCode = server.mailer
    .getLatestCode('tuner@example.com')
    .replace(/\d/, (digit) => String(9 - Number(digit)));

  await dashboard.submitForm({ Code: wrongCode }, 'Create account');

  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(/wrong/);
});

test('a password reset signs the user in', async ({ page, dashboard, server, owner }) => {
  await dashboard.openPath('/');

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await dashboard.submitForm({ 'E-mail': owner.user.email, 'New password': 'a new password' }, 'Send code');
  await expect(page.getByLabel('Code')).toBeFocused();
  await dashboard.submitForm({ Code: server.mailer.getLatestCode(owner.user.email) }, 'Reset password');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Drives');
});

test('signing out ends the session', async ({ page, dashboard, owner }) => {
  await dashboard.signIn(owner);
  await dashboard.openPath('/');
  await expect(page.getByText('No drives yet')).toBeVisible();

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/sign-in');
  await dashboard.openPath('/vehicles');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
});

test('an expired session asks for sign-in', async ({ page, context, dashboard, owner }) => {
  dashboard.allowFailedRequests(401);
  await dashboard.signIn(owner);
  await dashboard.openPath('/');
  await expect(page.getByText('No drives yet')).toBeVisible();
  await context.clearCookies();

  await page.getByRole('link', { name: 'Vehicles' }).click();

  await expect(page.getByRole('alert')).toContainText('You were signed out');
});
