import type { AlarmPlayer } from './alarmPlayer';
import type { AppLifecycle } from './appLifecycle';
import type { AuthClient } from './authClient';
import type { BackgroundService } from './backgroundService';
import type { BluetoothAdapter } from './bluetoothAdapter';
import type { BluetoothProfile } from './bluetoothProfiles';
import type { Clock } from './clock';
import type { CompanionDisplay } from './companionDisplay';
import type { FileExporter } from './fileExporter';
import type { LocationProvider } from './locationProvider';
import type { MetricsReporter } from './metricsReporter';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { RouteMap } from './routeMap';
import type { SecureStorage } from './secureStorage';
import type { SharingApi } from './sharingApi';
import type { SqlDatabase } from './sqlDatabase';
import type { SyncApi } from './syncApi';
import type { SystemUi } from './systemUi';

/** Everything outside the JavaScript runtime. An entry point creates these and passes them to `startApp`. */
export interface Services {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  authClient: AuthClient;
  backgroundService: BackgroundService | null;
  bluetoothAdapter: BluetoothAdapter;
  bluetoothProfiles: readonly BluetoothProfile[];
  clock: Clock;
  companionDisplays: CompanionDisplay[];
  createUuid: () => string;
  fileExporter: FileExporter;
  locationProvider: LocationProvider;
  metricsReporter: MetricsReporter;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  openSqlDatabase: () => Promise<SqlDatabase>;
  /** Receives a failure that the user cannot act on. `operation` is a constant that names what failed. */
  reportError: (operation: string, error: unknown) => void;
  RouteMap: RouteMap;
  secureStorage: SecureStorage;
  sharingApi: SharingApi;
  syncApi: SyncApi;
  systemUi: SystemUi;
}
