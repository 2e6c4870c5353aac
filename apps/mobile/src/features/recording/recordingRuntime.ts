import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { ParkedLock } from '../parkedLock/parkedLock';
import type { DriveDependencies } from './activeDrive';
import { startAutomaticRecording } from './automaticRecording';
import { finishInterruptedDrives } from './finishDrive';
import { createRecorder, type Recorder } from './recorder';
import { createRouteTracker, type RouteTracker } from './routeTracker';

export interface RecordingRuntime {
  recorder: Recorder;
  routeTracker: RouteTracker;
}

interface Dependencies
  extends
    Omit<DriveDependencies, 'getVehicleId'>,
    Pick<Services, 'appLifecycle' | 'locationProvider' | 'reportError'> {
  connection: Pick<Connection, 'store'>;
  parkedLock: ParkedLock;
}

export function startRecordingRuntime(dependencies: Dependencies): RecordingRuntime {
  const { connection, reportError } = dependencies;
  // Not awaited: summarizing a long drive must not delay the gauges and alerts.
  finishInterruptedDrives(dependencies).catch((error: unknown) =>
    reportError('finishInterruptedDrives', error),
  );

  const recorder = createRecorder({
    ...dependencies,
    getVehicleId: () => connection.store.getState().rememberedInterface?.vehicleId ?? null,
  });
  startAutomaticRecording({ ...dependencies, recorder });
  return { recorder, routeTracker: createRouteTracker({ ...dependencies, recorder }) };
}
