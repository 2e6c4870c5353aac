import { createLatestValues, type ValueReader } from '@engine-telemetry/core/telemetry/latestValues';
import type { Readings } from '@engine-telemetry/core/telemetry/readings';

import { createEventChannel, type Subscribe } from '../../services/eventChannel';

/** The latest engine values. Every `timeMs`, emitted ones included, is from `Clock.getMonotonicMs`. */
export interface LiveTelemetry extends ValueReader {
  /** Called once for each notification that completed at least one valid frame. */
  publishReadings: (readings: Readings, timeMs: number) => void;
  /** Discards all values, because the next ones come from another interface. */
  clearReadings: () => void;
  getLastFrameTimeMs: () => number | null;
  /** Emits before new readings are applied, while the values of earlier times can still be read. */
  subscribeBeforeFrames: Subscribe<number>;
  /** Emits after new readings are applied. */
  subscribeToFrames: Subscribe<number>;
}

export function createLiveTelemetry(): LiveTelemetry {
  const latestValues = createLatestValues();
  const beforeFrames = createEventChannel<number>();
  const frames = createEventChannel<number>();
  let lastFrameTimeMs: number | null = null;

  return {
    getValue: latestValues.getValue,
    getValues: latestValues.getValues,
    clearReadings: latestValues.clearReadings,
    getLastFrameTimeMs: () => lastFrameTimeMs,
    subscribeBeforeFrames: beforeFrames.subscribe,
    subscribeToFrames: frames.subscribe,
    publishReadings(readings, timeMs) {
      beforeFrames.emitEvent(timeMs);
      latestValues.applyReadings(readings, timeMs);
      lastFrameTimeMs = timeMs;
      frames.emitEvent(timeMs);
    },
  };
}
