/** The production entry point. Adapters that register background tasks must be created while this module loads. */
import { randomUUID } from 'expo-crypto';

import { createExpoAlarmPlayer } from './src/adapters/alerts/expoAlarmPlayer';
import { createNotifyKitNotifier } from './src/adapters/alerts/notifyKitNotifier';
import { createBleManagerAdapter } from './src/adapters/bluetooth/bleManagerAdapter';
import { createCompanionServices } from './src/adapters/companions/companionServices';
import { createHttpApiClient } from './src/adapters/http/httpApiClient';
import { createHttpAuthClient } from './src/adapters/http/httpAuthClient';
import { createHttpSharingApi } from './src/adapters/http/httpSharingApi';
import { createHttpSyncApi } from './src/adapters/http/httpSyncApi';
import { createNativeRouteMap } from './src/adapters/maps/nativeRouteMap';
import { createNewRelicReporter } from './src/adapters/monitoring/newRelicReporter';
import { createExpoFileExporter } from './src/adapters/storage/expoFileExporter';
import { createExpoSecureStorage } from './src/adapters/storage/expoSecureStorage';
import { openExpoSqlDatabase } from './src/adapters/storage/expoSqlDatabase';
import { createExpoLocationProvider } from './src/adapters/system/expoLocationProvider';
import { createExpoNetworkMonitor } from './src/adapters/system/expoNetworkMonitor';
import { createNativeAppLifecycle } from './src/adapters/system/nativeAppLifecycle';
import { createNativeSystemUi } from './src/adapters/system/nativeSystemUi';
import { createSystemClock } from './src/adapters/system/systemClock';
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
