import type { TimeRange } from '@engine-telemetry/core/chart/viewport';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '../../../services/clock';

export interface ChartPosition {
  viewport: TimeRange;
  /** The one sample that the chart, the values panel and the map marker show. */
  cursorIndex: number;
}

export interface ChartPositionStore extends Omit<StoreApi<ChartPosition>, 'setState'> {
  /** Applies `changes` now, on top of any scheduled changes. */
  applyChanges: (changes: Partial<ChartPosition>) => void;
  /** Applies the latest changes once after `delayMs`, so that a gesture cannot queue more renders than fit. */
  scheduleChanges: (changes: Partial<ChartPosition>, delayMs: number) => void;
}

export function createChartPositionStore(initialPosition: ChartPosition, clock: Clock): ChartPositionStore {
  const { setState, ...readableStore } = createStore(() => initialPosition);
  let scheduledChanges: Partial<ChartPosition> = {};
  let cancelTimeout: CancelTimer | null = null;

  function applyChanges(changes: Partial<ChartPosition>): void {
    const allChanges = { ...scheduledChanges, ...changes };
    cancelTimeout?.();
    cancelTimeout = null;
    scheduledChanges = {};
    setState(allChanges);
  }

  function scheduleChanges(changes: Partial<ChartPosition>, delayMs: number): void {
    scheduledChanges = { ...scheduledChanges, ...changes };
    cancelTimeout ??= clock.startTimeout(() => applyChanges({}), delayMs);
  }

  return { ...readableStore, applyChanges, scheduleChanges };
}
