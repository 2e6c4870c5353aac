// Date assertions use literal local times, so every machine must use the same zone.
process.env.TZ = 'UTC';

const NODE_ESM_PACKAGES = ['echarts', 'zrender', 'cookie', 'content-disposition', '@fastify/cookie'];
const NATIVE_SOURCE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'echarts',
  'zrender',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${NODE_ESM_PACKAGES.join('|')})/)`],
};

const nativeProject = {
  rootDir: 'apps/mobile',
  setupFilesAfterEnv: ['<rootDir>/test/mocks/setUpNativeLibraries.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${NATIVE_SOURCE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...nodeProject, displayName: 'core', rootDir: 'packages/core' },
    { ...nodeProject, displayName: 'server', rootDir: 'apps/server' },
    { ...nodeProject, displayName: 'web', rootDir: 'apps/web' },
    { ...nodeProject, displayName: 'contract', rootDir: 'e2e', testMatch: ['**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'mobile',
      rootDir: 'apps/mobile',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/native/', '\\.(ios|android|native)\\.test\\.ts$'],
    },
    {
      ...nativeProject,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx', '**/*.(ios|native).test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.tsx$'],
    },
    {
      ...nativeProject,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.(android|native).test.ts?(x)'],
    },
  ],
};
