import { getFractionAtTime, type TimeRange } from '@engine-telemetry/core/chart/viewport';
import type { ReactNode } from 'react';

import { useViewState } from '../driveView/openDrive';
import { getSelectedTimes } from '../driveView/viewState';
import styles from './chart.module.css';

export function SelectionBand({ viewport, width }: { viewport: TimeRange; width: number }): ReactNode {
  const selection = useViewState((state) => state.selection);
  if (selection === null) return null;
  const { startMs, endMs } = getSelectedTimes(selection);
  const left = Math.max(getFractionAtTime(viewport, startMs), 0) * width;
  const right = Math.min(getFractionAtTime(viewport, endMs), 1) * width;
  return left < right && <div className={styles.selection} style={{ left, width: right - left }} />;
}
