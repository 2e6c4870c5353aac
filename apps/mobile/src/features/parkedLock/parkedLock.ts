import { VALUE_TIMEOUT_MS } from '@engine-telemetry/core/telemetry/latestValues';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';

export const MAX_PARKED_SPEED_KMH = 10;
const UNKNOWN_SPEED_TIMEOUT_MS = 10_000;
const CHECK_INTERVAL_MS = 1_000;

export interface ParkedLock {
  store: StoreApi<{ isMoving: boolean }>;
  /** `timeMs` is the monotonic time of the GPS fix. */
  reportGpsSpeed: (speedKmh: number, timeMs: number) => void;
}

interface Dependencies extends Pick<Services, 'clock'> {
  telemetry: LiveTelemetry;
}

export function createParkedLock({ clock, telemetry }: Dependencies): ParkedLock {
  const store = createStore(() => ({ isMoving: false }));
  let gpsSpeed = { speedKmh: 0, timeMs: -Infinity };
  let lastFreshSpeedTimeMs = -Infinity;

  function getFreshSpeedKmh(timeMs: number): number | null {
    const ecuSpeedKmh = telemetry.getValue('speed', timeMs);
    if (timeMs - gpsSpeed.timeMs > VALUE_TIMEOUT_MS) return ecuSpeedKmh;
    return Math.max(ecuSpeedKmh ?? 0, gpsSpeed.speedKmh);
  }

  function updateLock(timeMs: number): void {
    const speedKmh = getFreshSpeedKmh(timeMs);
    if (speedKmh !== null) lastFreshSpeedTimeMs = timeMs;
    else if (timeMs - lastFreshSpeedTimeMs < UNKNOWN_SPEED_TIMEOUT_MS) return;

    const isMoving = speedKmh !== null && speedKmh > MAX_PARKED_SPEED_KMH;
    if (isMoving !== store.getState().isMoving) store.setState({ isMoving });
  }

  telemetry.subscribeToFrames(updateLock);
  clock.startInterval(() => updateLock(clock.getMonotonicMs()), CHECK_INTERVAL_MS);

  return {
    store,
    reportGpsSpeed(speedKmh, timeMs) {
      gpsSpeed = { speedKmh, timeMs };
      updateLock(clock.getMonotonicMs());
    },
  };
}
