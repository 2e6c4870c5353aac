import { buildLaneChart, getSamplesToDraw } from '@engine-telemetry/core/chart/laneChart';
import { buildLanesOption } from '@engine-telemetry/core/chart/lanesOption';
import { useMemo, type ReactNode } from 'react';

import { useLoadState, useOpenDrive, useViewState } from '../driveView/openDrive';
import { useUnits } from '../preferences/usePreferences';
import { useTheme } from '../theme/useTheme';
import type { Size } from '../ui/useElementSize';
import { getChartSource } from './getChartSource';
import { LaneHeaders } from './LaneHeaders';
import { Plot } from './Plot';
import { SelectionBand } from './SelectionBand';
import { TimeCursor } from './TimeCursor';

export function Lanes({ width, height }: Size): ReactNode {
  const { detail } = useOpenDrive();
  const viewport = useViewState((state) => state.viewport);
  const laneKeys = useViewState((state) => state.laneKeys);
  const samples = useLoadState((state) => getSamplesToDraw(state, viewport, width));
  const units = useUnits();
  const theme = useTheme();

  const chart = useMemo(
    () => buildLaneChart({ ...getChartSource(detail), samples, laneKeys, viewport, width, height, units }),
    [detail, samples, laneKeys, viewport, width, height, units],
  );
  const option = useMemo(() => buildLanesOption(chart, theme), [chart, theme]);

  return (
    <>
      <Plot option={option} width={width} height={height} />
      <SelectionBand viewport={viewport} width={width} />
      <LaneHeaders lanes={chart.lanes} hasChannelColors />
      <TimeCursor chart={chart} />
    </>
  );
}
