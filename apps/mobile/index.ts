/** The production entry point. Adapters that register background tasks must be created while this module loads. */
import { randomUUID } from 'expo-crypto';

import { createBleManagerAdapter } from './src/adapters/bleManagerAdapter';
import { createCompanionServices } from './src/adapters/companions/companionServices';
import { createExpoAlarmPlayer } from './src/adapters/expoAlarmPlayer';
import { createExpoFileExporter } from './src/adapters/expoFileExporter';
import { createExpoLocationProvider } from './src/adapters/expoLocationProvider';
import { createExpoNetworkMonitor } from './src/adapters/expoNetworkMonitor';
import { createExpoSecureStorage } from './src/adapters/expoSecureStorage';
import { openExpoSqlDatabase } from './src/adapters/expoSqlDatabase';
import { createHttpApiClient } from './src/adapters/httpApiClient';
import { createHttpAuthClient } from './src/adapters/httpAuthClient';
import { createHttpSharingApi } from './src/adapters/httpSharingApi';
import { createHttpSyncApi } from './src/adapters/httpSyncApi';
import { createNativeAppLifecycle } from './src/adapters/nativeAppLifecycle';
import { createNativeRouteMap } from './src/adapters/nativeRouteMap';
import { createNativeSystemUi } from './src/adapters/nativeSystemUi';
import { createNewRelicReporter } from './src/adapters/newRelicReporter';
import { createNotifyKitNotifier } from './src/adapters/notifyKitNotifier';
import { createSystemClock } from './src/adapters/systemClock';
import { startApp } from './src/runtime/startApp';
import { BLUETOOTH_PROFILES } from './src/services/bluetoothProfiles';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');

const apiClient = createHttpApiClient({ serverUrl, fetch });
const metricsReporter = createNewRelicReporter();

startApp({
  ...createCompanionServices(),
  alarmPlayer: createExpoAlarmPlayer(),
  appLifecycle: createNativeAppLifecycle(),
  authClient: createHttpAuthClient(apiClient),
  bluetoothAdapter: createBleManagerAdapter(),
  bluetoothProfiles: BLUETOOTH_PROFILES,
  clock: createSystemClock(),
  createUuid: randomUUID,
  fileExporter: createExpoFileExporter(),
  locationProvider: createExpoLocationProvider(),
  metricsReporter,
  networkMonitor: createExpoNetworkMonitor(metricsReporter.reportError),
  notifier: createNotifyKitNotifier(),
  openSqlDatabase: () => openExpoSqlDatabase('engine-telemetry.db'),
  reportError: metricsReporter.reportError,
  RouteMap: createNativeRouteMap({
    dark: process.env.EXPO_PUBLIC_MAP_STYLE_URL_DARK || 'https://tiles.openfreemap.org/styles/dark',
    light: process.env.EXPO_PUBLIC_MAP_STYLE_URL_LIGHT || 'https://tiles.openfreemap.org/styles/positron',
  }),
  secureStorage: createExpoSecureStorage(),
  sharingApi: createHttpSharingApi(apiClient),
  syncApi: createHttpSyncApi(apiClient),
  systemUi: createNativeSystemUi(),
});
