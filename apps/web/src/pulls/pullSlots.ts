import { MAX_COMPARED_PULL_COUNT } from '@engine-telemetry/core/chart/pullComparison';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { PullHighlight } from '@engine-telemetry/core/drives/highlights/highlight';

export interface DrivePull {
  drive: Drive;
  pull: PullHighlight;
}

/** A pull keeps its slot, and so its colour, while others come and go. Null is a free slot. */
export type PullSlots = readonly (DrivePull | null)[];

export function createPullSlots(pulls: readonly DrivePull[]): PullSlots {
  return Array.from({ length: MAX_COMPARED_PULL_COUNT }, (_, slotIndex) => pulls[slotIndex] ?? null);
}

/** Returns -1 when the pull is not compared. */
export function findSlotIndex(slots: PullSlots, { drive, pull }: DrivePull): number {
  return slots.findIndex((slot) => slot?.drive.id === drive.id && slot.pull.startMs === pull.startMs);
}

/** Frees the slot of `drivePull`, or gives it the first free slot if there is one. */
export function togglePull(slots: PullSlots, drivePull: DrivePull): PullSlots {
  const slotIndex = findSlotIndex(slots, drivePull);
  if (slotIndex !== -1) return slots.with(slotIndex, null);
  return slots.includes(null) ? slots.with(slots.indexOf(null), drivePull) : slots;
}

export interface PullSlotsProps {
  slots: PullSlots;
  onChange: (slots: PullSlots) => void;
}
