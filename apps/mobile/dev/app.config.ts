import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Engine Telemetry',
  slug: 'engine-telemetry',
  scheme: 'enginetelemetry',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
