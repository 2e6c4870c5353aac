import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_NAME = 'Engine Telemetry';
const BUNDLE_ID = process.env.APP_BUNDLE_ID || 'com.example.enginetelemetry';
const APP_GROUP = `group.${BUNDLE_ID}`;
const HAS_NEW_RELIC_TOKEN = Boolean(
  process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN || process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN,
);

const BACKGROUND_COLOR = '#0A0C0F';
const NOTIFICATION_ICON = './assets/icons/notification.png';
const WIDGET = {
  name: 'EngineWidget',
  description: 'The last values from your engine, and when it last connected.',
};

const COMPANION_FONTS = [
  '../../node_modules/@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf',
  '../../node_modules/@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  '../../node_modules/@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf',
] satisfies WithAndroidWidgetsParams['fonts'];

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: COMPANION_FONTS,
  widgets: [
    {
      ...WIDGET,
      label: APP_NAME,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      previewImage: './assets/icons/widget-preview.png',
    },
  ],
};

// A plugin's changes are applied after those of the plugins below it.
const plugins: Plugins = [
  './plugins/withoutUnusedCapabilities.ts',
  ['./plugins/withCompanionResources.ts', { fonts: COMPANION_FONTS }],
  'expo-router',
  [
    'expo-splash-screen',
    { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  // `enableBackgroundPlayback` would add an Android media service. The alarm needs only the iOS `audio` mode.
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  [
    'react-native-ble-manager',
    {
      neverForLocation: true,
      bluetoothAlwaysPermission: `${APP_NAME} uses Bluetooth to read live values from the interface in your car.`,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: `${APP_NAME} uses your location to draw the route of a drive that you record.`,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    'react-native-notify-kit',
    {
      android: {
        foregroundService: { types: ['connectedDevice'] },
        icons: [{ name: 'notification_icon', path: NOTIFICATION_ICON, type: 'small' }],
      },
    },
  ],
  ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${BUNDLE_ID}.widgets`,
      groupIdentifier: APP_GROUP,
      widgets: [
        {
          ...WIDGET,
          displayName: APP_NAME,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
        },
      ],
    },
  ],
  '@bacons/apple-targets',
  ...(HAS_NEW_RELIC_TOKEN ? ['newrelic-react-native-agent'] : []),
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'engine-telemetry',
  scheme: 'enginetelemetry',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio', 'bluetooth-central'] },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [APP_GROUP],
    },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which Android refuses without RECEIVE_BOOT_COMPLETED.
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    // The project template and the libraries' manifests declare these for functions that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins,
};

export default config;
