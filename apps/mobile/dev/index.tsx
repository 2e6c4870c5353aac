/** The dev entry point: the real app on real SQLite, with stand-ins for the car and the phone's hardware. */
import '@expo/metro-runtime';

import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createExpoFileExporter } from '../src/adapters/storage/expoFileExporter';
import { openExpoSqlDatabase } from '../src/adapters/storage/expoSqlDatabase';
import { createNativeAppLifecycle } from '../src/adapters/system/nativeAppLifecycle';
import { createNativeSystemUi } from '../src/adapters/system/nativeSystemUi';
import { createSystemClock } from '../src/adapters/system/systemClock';
import { startApp } from '../src/runtime/startApp';
import { SimulatorControls } from './controls/SimulatorControls';
import { createDevAccountServices } from './devAccountServices';
import { DEV_OPTIONS } from './devOptions';
import { downloadInBrowser } from './fakes/downloadInBrowser';
import { createFakeFileExporter, type SharedFile } from './fakes/fakeFileExporter';
import { FakeRouteMap } from './fakes/FakeRouteMap';
import { createFakeSystemUi } from './fakes/fakeSystemUi';
import { createSimulatedServices } from './simulatedServices';
import { useDevHandle } from './useDevHandle';

function shareOnDevice({ fileName, mimeType, text }: SharedFile): void {
  const file = createExpoFileExporter().createFile(fileName, mimeType);
  file.appendText(text);
  file.shareFile().catch(console.error);
}

const isBrowser = Platform.OS === 'web';
const nativeSystemUi = createNativeSystemUi();
const clock = createSystemClock();
// Rows that synced to the in-memory fakes must not look synced to the real server.
const databaseFileName = DEV_OPTIONS.serverUrl === undefined ? 'dev-without-server.db' : 'dev.db';

const services = {
  ...createSimulatedServices(clock),
  ...createDevAccountServices(DEV_OPTIONS.serverUrl),
  appLifecycle: createNativeAppLifecycle(),
  clock,
  createUuid: randomUUID,
  openSqlDatabase: () => openExpoSqlDatabase(databaseFileName),
  reportError: console.error,
  fileExporter: createFakeFileExporter(isBrowser ? downloadInBrowser : shareOnDevice),
  RouteMap: FakeRouteMap,
  systemUi: isBrowser ? { ...createFakeSystemUi(), copyText: nativeSystemUi.copyText } : nativeSystemUi,
};

function DevTools({ children }: { children: ReactNode }): ReactNode {
  useDevHandle(services);
  return (
    <SafeAreaProvider>
      {children}
      {DEV_OPTIONS.hasControlsButton && <SimulatorControls services={services} />}
    </SafeAreaProvider>
  );
}

services.ecuSimulator.startSimulation();
startApp(services, DevTools);
