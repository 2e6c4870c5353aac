import type { Drive } from '../drives/drive';
import type { PullHighlight } from '../drives/highlights/highlight';
import { getRpmGain } from '../drives/highlights/rpmRise';
import { MAX_COMPARED_PULL_COUNT } from './pullComparison';

const INITIAL_PULL_COUNT = 2;

export interface DrivePull {
  drive: Drive;
  pull: PullHighlight;
}

/** A pull keeps its slot, and so its number and colour, while others are added and removed. Null is a free slot. */
export type PullSlots = readonly (DrivePull | null)[];

/** Fills the first slots with the pulls that cover the most RPM, in time order. */
export function createInitialSlots(drivePulls: readonly DrivePull[]): PullSlots {
  const initialPulls = [...drivePulls]
    .sort((left, right) => getRpmGain(right.pull) - getRpmGain(left.pull))
    .slice(0, INITIAL_PULL_COUNT)
    .sort((left, right) => left.pull.startMs - right.pull.startMs);
  return Array.from(
    { length: MAX_COMPARED_PULL_COUNT },
    (_value, slotIndex) => initialPulls[slotIndex] ?? null,
  );
}

export function findSlotIndex(slots: PullSlots, { drive, pull }: DrivePull): number | null {
  const slotIndex = slots.findIndex(
    (slot) => slot?.drive.id === drive.id && slot.pull.startMs === pull.startMs,
  );
  return slotIndex === -1 ? null : slotIndex;
}

/** Frees the slot of `drivePull`, or gives it the first free one. Returns null when no slot is free. */
export function togglePull(slots: PullSlots, drivePull: DrivePull): PullSlots | null {
  const usedIndex = findSlotIndex(slots, drivePull);
  if (usedIndex !== null) return slots.map((slot, index) => (index === usedIndex ? null : slot));
  const freeIndex = slots.indexOf(null);
  return freeIndex === -1 ? null : slots.map((slot, index) => (index === freeIndex ? drivePull : slot));
}

/** Returns a round RPM in the middle of the range that all compared pulls cover, or 0 without a pull. */
export function getSharedRpm(slots: PullSlots): number {
  const pulls = slots.flatMap((slot) => (slot === null ? [] : [slot.pull]));
  if (pulls.length === 0) return 0;
  const startRpm = Math.max(...pulls.map((pull) => pull.startRpm));
  const endRpm = Math.min(...pulls.map((pull) => pull.endRpm));
  return Math.round((startRpm + endRpm) / 2 / 100) * 100;
}
