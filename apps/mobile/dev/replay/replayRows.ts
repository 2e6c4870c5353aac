import { type AppRuntime, createAppRuntime } from '../../src/runtime/appRuntime';
import { SERIAL_LOGGER } from '../fakes/fakePeripherals';
import { createNodeServices } from '../nodeServices';
import { splitIntoNotifications } from '../simulator/notificationStream';
import type { ReplayRow } from './parseReplayInput';

/** Starts the app's runtime on a fake clock, records from the first row to the last, and returns that runtime. */
export async function replayRows(rows: ReplayRow[]): Promise<AppRuntime> {
  const services = createNodeServices();
  const { bluetoothAdapter, clock, locationProvider } = services;
  const runtime = await createAppRuntime(services);
  const gpsEnabled = rows.some(({ position }) => position !== null);
  await runtime.preferences.updatePreferences({ safetyAcknowledged: true, gpsEnabled });
  await runtime.interfaceRepository.rememberInterface(
    { id: SERIAL_LOGGER.id, displayName: SERIAL_LOGGER.name },
    clock.getEpochMs(),
  );

  const startTimeMs = clock.getMonotonicMs();
  runtime.recorder.startRecording();
  for (const { elapsedMs, bytes, position } of rows) {
    await clock.advanceTime(startTimeMs + elapsedMs - clock.getMonotonicMs());
    for (const notification of splitIntoNotifications(bytes)) {
      bluetoothAdapter.emitNotification(SERIAL_LOGGER.id, notification);
    }
    if (position !== null) {
      locationProvider.emitFix({ ...position, speedKmh: null, measuredAt: clock.getEpochMs() });
    }
  }
  await runtime.recorder.stopRecording();
  // A split at the last row leaves the earlier drive still completing.
  await clock.advanceTime(0);

  const [failure] = services.reportedErrors;
  if (failure !== undefined) {
    throw new Error(`operation ${failure.operation} failed: ${String(failure.error)}`);
  }
  return runtime;
}
