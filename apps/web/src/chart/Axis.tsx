import type { AxisTick } from '@engine-telemetry/core/chart/axisTicks';
import type { ReactNode } from 'react';

import styles from './chart.module.css';

/** A tick label that is nearer to the cursor's label than this would overlap it. */
const MIN_CURSOR_DISTANCE = 64;

interface AxisProps {
  ticks: readonly AxisTick[];
  cursor: AxisTick | null;
  width: number;
}

/** The labels below a chart's lanes. */
export function Axis({ ticks, cursor, width }: AxisProps): ReactNode {
  function renderLabel({ fraction, label }: AxisTick, className: string | undefined): ReactNode {
    // Percentages refer to the label, which is centred on its position but stays inside the axis.
    const translate = `clamp(0px, ${fraction * width}px - 50%, ${width}px - 100%)`;
    return (
      <span key={label} className={className} style={{ translate }}>
        {label}
      </span>
    );
  }

  const visibleTicks = ticks.filter(
    ({ fraction }) => cursor === null || Math.abs(fraction - cursor.fraction) * width > MIN_CURSOR_DISTANCE,
  );

  return (
    <div className={styles.axis} aria-hidden>
      {visibleTicks.map((tick) => renderLabel(tick, styles.tick))}
      {cursor && renderLabel(cursor, styles.cursorLabel)}
    </div>
  );
}
