import { createInitialSlots, getSharedRpm, togglePull, type DrivePull } from './pullSlots';

function createPull({ driveId = 'first', startMs = 0, startRpm = 3_000, endRpm = 7_000 }): DrivePull {
  return { drive: { id: driveId }, pull: { startMs, startRpm, endRpm } } as DrivePull;
}

const FIRST_PULL = createPull({ startMs: 1_000, endRpm: 6_000 });
const SHORT_PULL = createPull({ startMs: 2_000, startRpm: 5_030 });
const LONGEST_PULL = createPull({ startMs: 3_000 });

describe('createInitialSlots', () => {
  it('takes the two pulls that cover the most RPM, in time order', () => {
    expect(createInitialSlots([FIRST_PULL, SHORT_PULL, LONGEST_PULL])).toEqual([
      FIRST_PULL,
      LONGEST_PULL,
      null,
      null,
    ]);
  });
});

describe('togglePull', () => {
  it('frees a slot without moving the other pulls', () => {
    expect(togglePull([FIRST_PULL, SHORT_PULL], FIRST_PULL)).toEqual([null, SHORT_PULL]);
  });

  it('fills the first free slot', () => {
    expect(togglePull([null, SHORT_PULL, null], LONGEST_PULL)).toEqual([LONGEST_PULL, SHORT_PULL, null]);
  });

  it('tells apart pulls at the same time of two drives', () => {
    const otherDrivePull = createPull({ driveId: 'second', startMs: 1_000 });

    expect(togglePull([FIRST_PULL, null], otherDrivePull)).toEqual([FIRST_PULL, otherDrivePull]);
  });

  it('returns null when no slot is free', () => {
    expect(togglePull([FIRST_PULL, SHORT_PULL], LONGEST_PULL)).toBeNull();
  });
});

describe('getSharedRpm', () => {
  it('returns a round RPM that every pull covers', () => {
    expect(getSharedRpm([FIRST_PULL, null, SHORT_PULL])).toBe(5_500);
  });
});
