// These checks run the Expo CLI, which takes minutes, so they are apart from the unit tests.
module.exports = {
  testEnvironment: 'node',
  testTimeout: 900_000,
  maxWorkers: 1,
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};
