import { getTimeTicks } from '@engine-telemetry/core/chart/axisTicks';
import type { LaneChart } from '@engine-telemetry/core/chart/laneChart';
import { getLaneY } from '@engine-telemetry/core/chart/laneFrame';
import { containsTime, getFractionAtTime } from '@engine-telemetry/core/chart/viewport';
import { SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { formatElapsedTenths } from '@engine-telemetry/core/format/durations';
import { formatChannelValueWithUnit } from '@engine-telemetry/core/telemetry/units';
import { useRef, type ReactNode } from 'react';

import { useCursorValues, useOpenDrive, useViewState } from '../driveView/openDrive';
import { getShownSampleIndex } from '../driveView/viewState';
import { useUnits } from '../preferences/usePreferences';
import { getChannelColor } from '../theme/applyTheme';
import { Axis } from './Axis';
import styles from './chart.module.css';
import { CursorLine } from './CursorLine';
import { LazyDataZoom } from './LazyDataZoom';
import { useChartKeys } from './useChartKeys';
import { useChartPointer } from './useChartPointer';
import { useChartWheel } from './useChartWheel';

const MIN_TICK_SPACING = 76;

/** The interactive layer over a drive's lanes, with the cursor and the time axis. */
export function TimeCursor({ chart: { lanes, viewport, width, height } }: { chart: LaneChart }): ReactNode {
  const { sampleCount } = useOpenDrive().detail.drive;
  const sampleIndex = useViewState(getShownSampleIndex);
  const values = useCursorValues();
  const units = useUnits();
  const inputRef = useRef<HTMLDivElement>(null);
  const pointerHandlers = useChartPointer();
  useChartWheel(inputRef);
  useChartKeys(inputRef);

  const cursorMs = sampleIndex * SAMPLE_INTERVAL_MS;
  const cursor = { fraction: getFractionAtTime(viewport, cursorMs), label: formatElapsedTenths(cursorMs) };
  const isCursorVisible = containsTime(viewport, cursorMs);
  const readings = lanes.flatMap((lane) => {
    const value = values?.[lane.channelKey] ?? null;
    if (value === null) return [];
    const text = `${lane.label} ${formatChannelValueWithUnit(lane.channelKey, value, units)}`;
    return { y: getLaneY(lane, value), color: getChannelColor(lane.channelKey), text };
  });

  return (
    <>
      <div
        ref={inputRef}
        className={styles.input}
        role="slider"
        tabIndex={0}
        aria-label="Chart cursor"
        aria-valuemin={0}
        aria-valuemax={sampleCount - 1}
        aria-valuenow={sampleIndex}
        aria-valuetext={[cursor.label, ...readings.map(({ text }) => text)].join(', ')}
        {...pointerHandlers}
      >
        <LazyDataZoom type="inside" width={width} height={height} />
      </div>
      {isCursorVisible && <CursorLine x={cursor.fraction * width} dots={readings} />}
      <Axis
        ticks={getTimeTicks(viewport, width / MIN_TICK_SPACING)}
        cursor={isCursorVisible ? cursor : null}
        width={width}
      />
    </>
  );
}
