import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { DASHBOARD_URL } from '../../src/features/companions/content/styledValue';
import { WIDGET_NAME } from '../../src/features/companions/content/widgetContent';
import { generateNativeProject } from './nativeProject';

const MAIN_DIRECTORY = 'android/app/src/main';

let project;
let manifest;

beforeAll(async () => {
  project = await generateNativeProject('android');
  const manifestPath = path.join(project.directory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
});

afterAll(() => project?.deleteProject());

function findAttributes(elements, name) {
  return elements.map((element) => element.$).find((attributes) => attributes['android:name'] === name);
}

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

it('declares only the permissions that the app uses', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

it('removes the unused permissions that libraries would merge in', () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    'ACCESS_NOTIFICATION_POLICY',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('scans for Bluetooth devices without location access', () => {
  expect(findAttributes(manifest['uses-permission'], 'android.permission.BLUETOOTH_SCAN')).toMatchObject({
    'android:usesPermissionFlags': 'neverForLocation',
  });
});

it('keeps the location permissions on Android 12 and later, which the Bluetooth plugin can limit', () => {
  expect(project.readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).not.toMatch(
    /_LOCATION"[^>]*maxSdkVersion/,
  );
});

it('declares the foreground service for a connected device', () => {
  expect(findAttributes(manifest.application[0].service, 'app.notifee.core.ForegroundService')).toMatchObject(
    {
      'android:foregroundServiceType': 'connectedDevice',
      'android:exported': 'false',
    },
  );
});

it('declares the widget that the app updates', () => {
  expect(findAttributes(manifest.application[0].receiver, `.widget.${WIDGET_NAME}`)).toMatchObject({
    'android:label': 'Engine Telemetry',
  });
  expect(project.listFiles(`${MAIN_DIRECTORY}/java/org/example/telemetry/widget`)).toEqual([
    `${WIDGET_NAME}.java`,
  ]);
});

it("opens the widget's URL", () => {
  const urls = AndroidConfig.Scheme.getSchemesFromManifest({ manifest }).map((scheme) => `${scheme}:///`);

  expect(urls).toContain(DASHBOARD_URL);
});

it('allows every orientation', () => {
  expect(findAttributes(manifest.application[0].activity, '.MainActivity')).toMatchObject({
    'android:screenOrientation': 'unspecified',
  });
});

it.each([
  ['notification_icon.png', 'res/drawable-xxhdpi'],
  ['ic_launcher_monochrome.webp', 'res/mipmap-xxhdpi'],
  ['splashscreen_logo.png', 'res/drawable-xxhdpi'],
  ['widgetprovider_enginewidget.xml', 'res/xml'],
  ['BarlowSemiCondensed_600SemiBold.ttf', 'assets/fonts'],
])('puts %s in %s', (fileName, directory) => {
  expect(project.listFiles(`${MAIN_DIRECTORY}/${directory}`)).toContain(fileName);
});

describe('the New Relic Gradle plugin', () => {
  it('is absent without a token', () => {
    expect(project.readText('android/app/build.gradle')).not.toContain('newrelic');
  });

  it('is applied with a token', async () => {
    const monitoredProject = await generateNativeProject('android', {
      EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN: 'test-token',
    });
    const buildScript = monitoredProject.readText('android/app/build.gradle');
    monitoredProject.deleteProject();

    expect(buildScript).toContain('newrelic');
  });
});
