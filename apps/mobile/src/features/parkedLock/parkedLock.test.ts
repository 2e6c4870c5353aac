import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createLiveTelemetry } from '../telemetry/liveTelemetry';
import { createParkedLock } from './parkedLock';

function createLockFixture(ecuSpeedKmh) {
  const clock = createFakeClock();
  const telemetry = createLiveTelemetry();
  const parkedLock = createParkedLock({ clock, telemetry });
  telemetry.publishReadings({ speed: ecuSpeedKmh }, 0);
  return { clock, parkedLock };
}

it.each([
  [10, 10, false],
  [10.25, 0, true],
  [0, 50, true],
  [null, 50, true],
])('with ECU speed %s and GPS speed %d sets isMoving to %s', (ecuSpeedKmh, gpsSpeedKmh, expected) => {
  const { parkedLock } = createLockFixture(ecuSpeedKmh);

  parkedLock.reportGpsSpeed(gpsSpeedKmh, 0);

  expect(parkedLock.store.getState().isMoving).toBe(expected);
});

it.each([
  [9_000, true],
  [10_000, false],
])('%d ms after the last speed has expired sets isMoving to %s', async (durationMs, expected) => {
  const { clock, parkedLock } = createLockFixture(50);

  await clock.advanceTime(3_000 + durationMs);

  expect(parkedLock.store.getState().isMoving).toBe(expected);
});
