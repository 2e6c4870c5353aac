import { phoneTest as test } from '../support/phone/phoneTest';

const READING_SCREENS = [
  { name: 'history', url: '/history', loadingText: 'Loading drives…' },
  { name: 'vehicles', url: '/vehicles', loadingText: 'Loading vehicles…' },
  { name: 'vehicle', url: '/vehicles/unknown', loadingText: 'Loading vehicle…' },
  { name: 'storage', url: '/settings/storage', loadingText: 'Adding up your drives…' },
];

const STARTUP_FAILURES = [
  { name: 'startup-error', sql: 'DROP TABLE preferences', text: 'Nothing has been deleted' },
  { name: 'startup-newer-database', sql: 'PRAGMA user_version = 999', text: 'Update the app' },
];

test.beforeEach(({ phone }) => phone.launchApp());

test('screens while a read is pending', async ({ phone, captureState }) => {
  await phone.runInApp(({ runtime }) => {
    runtime.database.selectRows = () => new Promise(() => undefined);
  });

  for (const { name, url, loadingText } of READING_SCREENS) {
    await phone.openRoute(url);
    await captureState(`${name}-loading`, loadingText);
  }
});

test('screens after a read error', async ({ phone, captureState }) => {
  await phone.runInApp(({ runtime }) => {
    runtime.database.selectRows = () => Promise.reject(new Error('disk I/O error'));
  });

  for (const { name, url } of READING_SCREENS) {
    await phone.openRoute(url);
    await phone.page.waitForURL(`**${url}`);
    await captureState(`${name}-read-error`, 'restart the app');
  }
});

for (const { name, sql, text } of STARTUP_FAILURES) {
  test(`start-up after ${sql}`, async ({ page, phone, captureState }) => {
    await phone.runInApp(
      ({ runtime }, script) =>
        runtime.database.runTransaction([], (transaction) => transaction.executeScript(script)),
      sql,
    );

    await page.reload();
    await phone.hideErrorOverlay();

    await captureState(name, text);
  });
}
