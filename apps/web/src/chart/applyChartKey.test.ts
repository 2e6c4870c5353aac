import { SAMPLE_COUNT, VIEW_STATE } from '../../test/viewFixtures';
import type { ViewState } from '../driveView/viewState';
import { applyChartKey } from './applyChartKey';

function pressKey(key: string, overrides: Partial<ViewState> = {}, shiftKey = false) {
  return applyChartKey({ ...VIEW_STATE, ...overrides }, { key, shiftKey }, SAMPLE_COUNT);
}

it.each([
  ['ArrowLeft', 1_049],
  ['ArrowRight', 1_051],
  ['PageUp', 1_150],
  ['Home', 0],
  ['End', 6_000],
])('moves the cursor with %s to sample %d', (key, expectedIndex) => {
  expect(pressKey(key)?.cursorIndex).toBe(expectedIndex);
});

it('steps from the hovered sample', () => {
  expect(pressKey('ArrowRight', { hoverIndex: 1_100 })).toMatchObject({
    cursorIndex: 1_101,
    hoverIndex: null,
  });
});

it('moves the viewport when the cursor steps out of it', () => {
  expect(pressKey('ArrowRight', { cursorIndex: 1_200 })?.viewport).toEqual({
    startMs: 110_100,
    endMs: 130_100,
  });
});

it('zooms around the cursor', () => {
  expect(pressKey('+')?.viewport).toEqual({ startMs: 102_500, endMs: 112_500 });
});

it('zooms around the middle when the cursor is outside the viewport', () => {
  expect(pressKey('+', { cursorIndex: 0 })?.viewport).toEqual({ startMs: 105_000, endMs: 115_000 });
});

it('starts a new selection when the cursor has left the previous one', () => {
  const state = pressKey('ArrowRight', { selection: { anchorIndex: 10, focusIndex: 20 } }, true);

  expect(state?.selection).toEqual({ anchorIndex: 1_050, focusIndex: 1_051 });
});

it('clears a selection that shrinks to its anchor', () => {
  const state = pressKey('ArrowLeft', { selection: { anchorIndex: 1_049, focusIndex: 1_050 } }, true);

  expect(state?.selection).toBeNull();
});

it('leaves Tab to the browser', () => {
  expect(pressKey('Tab')).toBeNull();
});
