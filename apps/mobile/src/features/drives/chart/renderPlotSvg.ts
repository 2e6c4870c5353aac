import { installLineShape } from '@engine-telemetry/core/chart/lineShape';
import type { PlotOption } from '@engine-telemetry/core/chart/plotOption';
import { GraphicComponent } from 'echarts/components';
import { init, use as registerParts } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

registerParts([GraphicComponent, installLineShape, SVGRenderer]);

/**
 * echarts' hover styling for browsers. react-native-svg has no style sheets, and on Android it throws for
 * `pointer-events="visible"`, which is not a value of React Native's `PointerEvents`.
 */
const BROWSER_ONLY_MARKUP = / (?:pointer-events|class|ecmeta_\w+)="[^"]*"|<style[^]*<\/style>/g;

/** Renders `option` to markup for `SvgXml`. */
export function renderPlotSvg(
  option: PlotOption,
  { width, height }: { width: number; height: number },
): string {
  const chart = init(null, null, { renderer: 'svg', ssr: true, width, height });
  try {
    chart.setOption(option);
    return chart.renderToSVGString().replace(BROWSER_ONLY_MARKUP, '');
  } finally {
    chart.dispose();
  }
}
