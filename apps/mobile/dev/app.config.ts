import type { ExpoConfig } from 'expo/config';

/** Serves the dev entry point to a browser or to a development build, which is made from ../app.config.ts. */
const config: ExpoConfig = {
  name: 'Engine Telemetry',
  slug: 'engine-telemetry',
  scheme: 'enginetelemetry',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: './favicon.png' },
};

export default config;
