/** These tests read the SVG that echarts renders, because a point can be in an option and still not be drawn. */
import { GraphicComponent } from 'echarts/components';
import * as echarts from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import * as fc from 'fast-check';

import { buildAlertEvent } from '../../test/buildAlertEvent';
import { createLaneChartInput, createLoadedState } from '../../test/chartFixtures';
import { createColumn, toDriveSamples } from '../../test/sampleColumns';
import type { AlertEvent } from '../alerts/alertEvent';
import type { SampleColumn } from '../drives/sampleChunk';
import { MAX_SAMPLE_COUNT } from '../drives/sampleTiming';
import { THEMES } from '../theme/tokens';
import { buildLaneChart, getSamplesToDraw } from './laneChart';
import { buildLanesOption, buildOverviewStripOption } from './lanesOption';
import { installLineShape } from './lineShape';
import type { PlotOption } from './plotOption';
import { getFractionAtTime, getFullViewport, zoomViewport } from './viewport';

echarts.use([GraphicComponent, installLineShape, SVGRenderer]);

const THEME = THEMES.dark;
const HEIGHT = 100;
const LOWEST_VALUE_Y = 97;
/** From the whole 4 h drive down to the minimum span. */
const ZOOM_SCALES = Array.from({ length: 14 }, (_value, level) => 2 ** level);
const POSITION_TOLERANCE = 3;
const PROPERTY_PARAMETERS = { seed: 20_270_108, numRuns: 20 };
const OIL_PRESSURES = createColumn(MAX_SAMPLE_COUNT, (index) => 4.5 + Math.sin(index / 40));
const OIL_ALERT = buildAlertEvent({ channel: 'oilPress', value: 1, threshold: 3, elapsedMs: 100 });

const sampleIndexArbitrary = fc.integer({ min: 0, max: MAX_SAMPLE_COUNT - 1 });
const widthArbitrary = fc.integer({ min: 280, max: 1_400 });

function renderPaths(option: PlotOption, width: number): string[] {
  const chart = echarts.init(null, null, { renderer: 'svg', ssr: true, width, height: HEIGHT });
  chart.setOption(option);
  const svg = chart.renderToSVGString();
  chart.dispose();
  return svg.match(/<(path|circle) [^>]*>/g) ?? [];
}

function getLineVertices(paths: string[]) {
  const linePath = paths.find((path) => path.includes(`stroke="${THEME.channelColors.oilPress}"`)) ?? '';
  return [...linePath.matchAll(/([ML])(-?[\d.]+) (-?[\d.]+)/g)].map(([, command, x, y]) => ({
    command,
    x: Number(x),
    y: Number(y),
  }));
}

function getGapBands(paths: string[]) {
  return paths
    .filter((path) => path.includes(`fill="${THEME.colors.textMuted}"`))
    .flatMap((path) => [...path.matchAll(/d="M(-?[\d.]+) [\d.]+l([\d.]+) /g)])
    .map(([, x, width]) => ({ centerX: Number(x) + Number(width) / 2, width: Number(width) }));
}

/** Renders a loaded drive at every zoom level around `elapsedMs`, whose position is returned as `x`. */
function renderZoomLevels(oilPress: SampleColumn, elapsedMs: number, width: number) {
  const loadState = createLoadedState(toDriveSamples({ oilPress }));
  const input = createLaneChartInput(loadState.samples, { width });
  const fullViewport = getFullViewport(MAX_SAMPLE_COUNT);
  const anchorFraction = getFractionAtTime(fullViewport, elapsedMs);
  return ZOOM_SCALES.map((scale) => {
    const viewport = zoomViewport(fullViewport, { scale, anchorFraction }, MAX_SAMPLE_COUNT);
    const chart = buildLaneChart({
      ...input,
      viewport,
      samples: getSamplesToDraw(loadState, viewport, width),
    });
    const x = getFractionAtTime(viewport, elapsedMs) * width;
    return { scale, x, chart, paths: renderPaths(buildLanesOption(chart, THEME), width) };
  });
}

function renderLane(oilPress: SampleColumn, alertEvents: AlertEvent[] = []): string[] {
  const input = createLaneChartInput(toDriveSamples({ oilPress }), { alertEvents });
  return renderPaths(buildLanesOption(buildLaneChart(input), THEME), input.width);
}

describe('buildLanesOption', () => {
  it('draws a single-sample oil pressure dip at every zoom level of a 4 h drive', () => {
    fc.assert(
      fc.property(sampleIndexArbitrary, widthArbitrary, (dipIndex, width) => {
        const levels = renderZoomLevels(OIL_PRESSURES.with(dipIndex, 0.8), dipIndex * 100, width);

        const levelsWithDip = levels.filter(({ x, paths }) =>
          getLineVertices(paths).some(
            (vertex) => vertex.y === LOWEST_VALUE_Y && Math.abs(vertex.x - x) <= POSITION_TOLERANCE,
          ),
        );
        expect(levelsWithDip.map(({ scale }) => scale)).toEqual(ZOOM_SCALES);
        expect(levels.map(({ chart }) => chart.lanes[0]?.scale.min)).toEqual(ZOOM_SCALES.map(() => 0.8));
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('shades a 4 s gap at least 2 pixels wide at every zoom level of a 4 h drive', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 20, max: MAX_SAMPLE_COUNT - 20 }),
        widthArbitrary,
        (centerIndex, width) => {
          const oilPress = OIL_PRESSURES.slice().fill(null, centerIndex - 20, centerIndex + 20);

          const levelsWithGap = renderZoomLevels(oilPress, centerIndex * 100, width).filter(({ x, paths }) =>
            getGapBands(paths).some(
              (band) => band.width >= 2 && Math.abs(band.centerX - x) <= band.width / 2 + POSITION_TOLERANCE,
            ),
          );

          expect(levelsWithGap.map(({ scale }) => scale)).toEqual(ZOOM_SCALES);
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });

  it('breaks the line at a gap', () => {
    const vertices = getLineVertices(renderLane([4, 5, null, 4, 5]));

    expect(vertices.map(({ command, x }) => `${command}${x}`)).toEqual(['M0', 'L80', 'M240', 'L320']);
  });

  it('leaves a gap out of the area below the line', () => {
    const areaPath = renderLane([4, 5, null, 4, 5]).find((path) =>
      path.includes(`fill="${THEME.channelColors.oilPress}"`),
    );

    expect(areaPath).toContain('d="M0 100L0 97L80 23L80 100M240 100L240 97L320 23L320 100"');
  });

  it('draws a single sample between two gaps', () => {
    const vertices = getLineVertices(renderLane([null, 4, null]));

    expect(vertices.map(({ command, x }) => `${command}${x}`)).toEqual(['M160', 'L161']);
  });

  it('draws the threshold of an alert as a dashed line', () => {
    expect(renderLane([5, 1, 5], [OIL_ALERT])).toContainEqual(
      expect.stringMatching(/d="M0 60L320 60".*stroke-dasharray/),
    );
  });

  it('marks the time and value at which an alert fired', () => {
    expect(renderLane([5, 1, 5], [OIL_ALERT])).toContainEqual(
      expect.stringContaining('<circle cx="160" cy="97"'),
    );
  });
});

describe('buildOverviewStripOption', () => {
  it('marks an alert of a channel that it does not draw', () => {
    const input = createLaneChartInput(toDriveSamples({ rpm: [900, 5_000, 900] }), {
      alertEvents: [OIL_ALERT],
    });

    const paths = renderPaths(buildOverviewStripOption(input, THEME), input.width);

    expect(paths).toContainEqual(expect.stringContaining('<circle cx="160"'));
  });
});
