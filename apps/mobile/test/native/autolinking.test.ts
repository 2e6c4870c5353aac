import { EXPECTED_LIBRARIES, NATIVE_LIBRARIES } from './platformLibraries';
import { runAutolinking } from './runExpo';

// CocoaPods resolves Expo modules for the platform `apple`, and React Native modules for `ios`.
it.each([
  ['ios', 'apple'],
  ['android', 'android'],
])('links only the native libraries of %s', async (platform, expoModulePlatform) => {
  const { modules } = await runAutolinking('resolve', expoModulePlatform);
  const { dependencies } = await runAutolinking('react-native-config', platform);
  const linkedNames = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];

  expect(NATIVE_LIBRARIES.filter((name) => linkedNames.includes(name))).toEqual(EXPECTED_LIBRARIES[platform]);
});

it.each(['apple', 'android'])('links the modules that the dev entry point needs on %s', async (platform) => {
  const { modules } = await runAutolinking('resolve', platform);

  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo-dev-launcher', 'expo-document-picker']),
  );
});
