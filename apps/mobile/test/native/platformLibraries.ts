const IOS_LIBRARIES = ['expo-widgets', 'react-native-maps', 'react-native-watch-connectivity'];
const ANDROID_LIBRARIES = ['@maplibre/maplibre-react-native', 'react-native-android-widget'];
const SHARED_LIBRARIES = [
  'expo-audio',
  'expo-location',
  'expo-secure-store',
  'expo-sqlite',
  'expo-task-manager',
  'newrelic-react-native-agent',
  'react-native-ble-manager',
  'react-native-notify-kit',
];

export const NATIVE_LIBRARIES = [...SHARED_LIBRARIES, ...IOS_LIBRARIES, ...ANDROID_LIBRARIES];

export const EXPECTED_LIBRARIES = {
  ios: [...SHARED_LIBRARIES, ...IOS_LIBRARIES],
  android: [...SHARED_LIBRARIES, ...ANDROID_LIBRARIES],
};
