import type { Clock } from '../src/services/clock';
import { createFakeAccountServices, type FakeAccountServices } from './fakes/fakeAccountServices';
import { createFakeAlarmPlayer, type FakeAlarmPlayer } from './fakes/fakeAlarmPlayer';
import { createFakeBackgroundService, type FakeBackgroundService } from './fakes/fakeBackgroundService';
import { createFakeBluetoothAdapter, type FakeBluetoothAdapter } from './fakes/fakeBluetoothAdapter';
import { createFakeCompanionDisplays, type FakeCompanionDisplay } from './fakes/fakeCompanionDisplays';
import { createFakeFileExporter, type FakeFileExporter } from './fakes/fakeFileExporter';
import { createFakeMetricsReporter, type FakeMetricsReporter } from './fakes/fakeMetricsReporter';
import { createFakeNotifier, type FakeNotifier } from './fakes/fakeNotifier';
import { DEV_BLUETOOTH_PROFILES } from './jsonProfile';

/** The stand-ins that the dev entry point, the tests and the replay command share. */
export interface SimulatedServices extends FakeAccountServices {
  alarmPlayer: FakeAlarmPlayer;
  notifier: FakeNotifier;
  backgroundService: FakeBackgroundService;
  bluetoothAdapter: FakeBluetoothAdapter;
  fileExporter: FakeFileExporter;
  metricsReporter: FakeMetricsReporter;
  bluetoothProfiles: typeof DEV_BLUETOOTH_PROFILES;
  companionDisplays: FakeCompanionDisplay[];
}

export function createSimulatedServices(hardwareClock: Clock): SimulatedServices {
  return {
    ...createFakeAccountServices(),
    alarmPlayer: createFakeAlarmPlayer(),
    notifier: createFakeNotifier(),
    backgroundService: createFakeBackgroundService(),
    bluetoothAdapter: createFakeBluetoothAdapter(hardwareClock),
    fileExporter: createFakeFileExporter(),
    metricsReporter: createFakeMetricsReporter(),
    bluetoothProfiles: DEV_BLUETOOTH_PROFILES,
    companionDisplays: createFakeCompanionDisplays(),
  };
}
