import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createChartPositionStore } from './chartPositionStore';

function createStoreFixture() {
  const clock = createFakeClock();
  const store = createChartPositionStore({ viewport: { startMs: 0, endMs: 60_000 }, cursorIndex: 0 }, clock);
  const cursorIndexes: number[] = [];
  store.subscribe(({ cursorIndex }) => cursorIndexes.push(cursorIndex));
  return { clock, store, cursorIndexes };
}

describe('createChartPositionStore', () => {
  it('applies only the latest of the changes that were scheduled within the delay', async () => {
    const { clock, store, cursorIndexes } = createStoreFixture();

    store.scheduleChanges({ cursorIndex: 1 }, 30);
    await clock.advanceTime(20);
    store.scheduleChanges({ cursorIndex: 2 }, 30);
    await clock.advanceTime(10);

    expect(cursorIndexes).toEqual([2]);
  });

  it('does not let a scheduled change overwrite a later one', async () => {
    const { clock, store, cursorIndexes } = createStoreFixture();

    store.scheduleChanges({ cursorIndex: 1 }, 30);
    store.applyChanges({ cursorIndex: 2 });
    await clock.advanceTime(30);

    expect(cursorIndexes).toEqual([2]);
  });
});
