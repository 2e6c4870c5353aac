import type { Clock } from '../src/services/clock';
import type { SharingApi } from '../src/services/sharingApi';
import { createFakeAccountServices, type FakeAccountServices } from './fakes/fakeAccountServices';
import { createFakeAlarmPlayer, type FakeAlarmPlayer } from './fakes/fakeAlarmPlayer';
import { createFakeBackgroundService, type FakeBackgroundService } from './fakes/fakeBackgroundService';
import { createFakeBluetoothAdapter, type FakeBluetoothAdapter } from './fakes/fakeBluetoothAdapter';
import { createFakeCompanionDisplays, type FakeCompanionDisplay } from './fakes/fakeCompanionDisplays';
import { createFakeFileExporter, type FakeFileExporter } from './fakes/fakeFileExporter';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakes/fakeLocationProvider';
import { createFakeMetricsReporter, type FakeMetricsReporter } from './fakes/fakeMetricsReporter';
import { createFakeNotifier, type FakeNotifier } from './fakes/fakeNotifier';
import { createUnavailableSharingApi } from './fakes/unavailableSharingApi';
import { DEV_BLUETOOTH_PROFILES } from './jsonProfile';
import { createEcuSimulator, type EcuSimulator } from './simulator/ecuSimulator';

/** The stand-ins that the dev entry point, the tests and the replay command share. */
export interface SimulatedServices extends FakeAccountServices {
  alarmPlayer: FakeAlarmPlayer;
  backgroundService: FakeBackgroundService;
  bluetoothAdapter: FakeBluetoothAdapter;
  bluetoothProfiles: typeof DEV_BLUETOOTH_PROFILES;
  companionDisplays: FakeCompanionDisplay[];
  ecuSimulator: EcuSimulator;
  fileExporter: FakeFileExporter;
  locationProvider: FakeLocationProvider;
  metricsReporter: FakeMetricsReporter;
  notifier: FakeNotifier;
  sharingApi: SharingApi;
}

export function createSimulatedServices(hardwareClock: Clock): SimulatedServices {
  const bluetoothAdapter = createFakeBluetoothAdapter(hardwareClock);
  const locationProvider = createFakeLocationProvider();
  return {
    ...createFakeAccountServices(),
    alarmPlayer: createFakeAlarmPlayer(),
    backgroundService: createFakeBackgroundService(),
    bluetoothAdapter,
    bluetoothProfiles: DEV_BLUETOOTH_PROFILES,
    companionDisplays: createFakeCompanionDisplays(),
    ecuSimulator: createEcuSimulator({ bluetoothAdapter, hardwareClock, locationProvider }),
    fileExporter: createFakeFileExporter(),
    locationProvider,
    metricsReporter: createFakeMetricsReporter(),
    notifier: createFakeNotifier(),
    sharingApi: createUnavailableSharingApi(),
  };
}
