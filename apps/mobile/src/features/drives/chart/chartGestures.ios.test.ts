/** A browser and jest run any function in a gesture. On a device, only a worklet runs on the UI thread. */
import * as viewport from '@engine-telemetry/core/chart/viewport';
import { isWorkletFunction } from 'react-native-worklets';

import { createLanesGesture, createStripGesture } from './chartGestures';
import type { ChartController } from './useChartController';

function getNonWorkletNames(members: object): string[] {
  return Object.entries(members)
    .filter(([, member]) => typeof member === 'function' && !isWorkletFunction(member))
    .map(([name]) => name);
}

describe('chart gestures', () => {
  it.each([createLanesGesture, createStripGesture])('%p has only worklets as callbacks', (createGesture) => {
    const gestures = createGesture(
      { sampleCount: 600, positionStore: {} } as ChartController,
      320,
    ).toGestureArray();

    expect(gestures.flatMap(({ handlers }) => getNonWorkletNames(handlers))).toEqual([]);
  });

  it('can call every viewport function except the one for highlights', () => {
    expect(getNonWorkletNames(viewport)).toEqual(['getViewportAround']);
  });
});
