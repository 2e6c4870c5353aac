import { createLine, createPlotOption, createRule } from '@engine-telemetry/core/chart/plotOption';

import { renderPlotSvg } from './renderPlotSvg';

const SIZE = { width: 100, height: 50 };
const OPTION = createPlotOption([
  createLine(
    [
      [0, 10],
      [100, 40],
    ],
    { color: '#E8ECF1', width: 1 },
  ),
  createRule({ x1: 0, y1: 49, x2: 100, y2: 49 }, '#2A303A'),
]);

describe('renderPlotSvg', () => {
  it('draws a line at its pixel positions', () => {
    expect(renderPlotSvg(OPTION, SIZE)).toContain('d="M0 10L100 40"');
  });

  it.each(['pointer-events', 'class=', '<style'])(
    'omits %s, which react-native-svg does not support',
    (markup) => {
      expect(renderPlotSvg(OPTION, SIZE)).not.toContain(markup);
    },
  );
});
