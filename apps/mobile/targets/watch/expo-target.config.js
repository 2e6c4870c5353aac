/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'EngineWatch',
  displayName: 'Engine Telemetry',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/app.png',
  frameworks: ['WatchConnectivity'],
};
