import { getLaneY } from '@engine-telemetry/core/chart/laneFrame';
import {
  buildPullComparisonOption,
  getCurveValue,
  getRpmX,
  getSlotColor,
  type PullChart,
} from '@engine-telemetry/core/chart/pullComparison';
import { formatInteger } from '@engine-telemetry/core/format/numbers';
import { useMemo, type ReactNode } from 'react';

import { Axis } from '../chart/Axis';
import { CursorLine } from '../chart/CursorLine';
import { getPointerFraction } from '../chart/getPointerFraction';
import { LaneHeaders } from '../chart/LaneHeaders';
import { Plot } from '../chart/Plot';
import { useTheme } from '../theme/useTheme';
import styles from './pulls.module.css';

const RPM_STEP = 50;

interface PullLanesProps {
  chart: PullChart;
  cursorRpm: number;
  onMoveCursor: (rpm: number) => void;
}

export function PullLanes({ chart, cursorRpm, onMoveCursor }: PullLanesProps): ReactNode {
  const {
    lanes,
    ticks,
    width,
    height,
    rpmRange: { min, max },
  } = chart;
  const theme = useTheme();
  const option = useMemo(() => buildPullComparisonOption(chart, theme), [chart, theme]);
  const cursorX = getRpmX(chart, cursorRpm);
  const dots = lanes.flatMap((lane) =>
    lane.curves.flatMap((curve, slotIndex) => {
      const value = getCurveValue(curve, cursorRpm);
      return value === null ? [] : { y: getLaneY(lane, value), color: getSlotColor(slotIndex, theme) };
    }),
  );

  return (
    <>
      <Plot option={option} width={width} height={height} />
      <LaneHeaders lanes={lanes} hasChannelColors={false} />
      <input
        type="range"
        className={styles.rpmInput}
        aria-label="RPM cursor"
        min={min}
        max={max}
        step={RPM_STEP}
        value={cursorRpm}
        onChange={(event) => onMoveCursor(event.target.valueAsNumber)}
        onPointerMove={({ currentTarget, clientX }) => {
          const rpm = min + getPointerFraction(currentTarget, clientX) * (max - min);
          onMoveCursor(Math.round(rpm / RPM_STEP) * RPM_STEP);
        }}
      />
      <CursorLine x={cursorX} dots={dots} />
      <Axis
        ticks={ticks}
        cursor={{ fraction: cursorX / width, label: `${formatInteger(cursorRpm)} rpm` }}
        width={width}
      />
    </>
  );
}
