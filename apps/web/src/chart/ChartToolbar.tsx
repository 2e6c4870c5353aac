import { getLoadProgress } from '@engine-telemetry/core/chart/sampleLoadState';
import { getFullViewport } from '@engine-telemetry/core/chart/viewport';
import { MoveHorizontal, ZoomIn, ZoomOut } from 'lucide-react';
import type { ReactNode } from 'react';

import { useLoadState, useOpenDrive } from '../driveView/openDrive';
import { Button } from '../ui/Button';
import { stepZoom } from './applyChartKey';
import styles from './ChartCard.module.css';

export function ChartToolbar(): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;
  const loadProgress = useLoadState(getLoadProgress);
  const hasLoadError = useLoadState(({ error }) => error !== null);

  return (
    <div className={styles.toolbar}>
      {loadProgress < 1 && !hasLoadError ? (
        <label className={styles.status}>
          Loading detail <progress value={loadProgress} />
        </label>
      ) : (
        <p className={styles.status}>
          <span className={styles.mouseHint}>
            Scroll to zoom · Drag to measure · Shift-drag to pan · Arrow keys step one sample
          </span>
          <span className={styles.touchHint}>Pinch to zoom</span>
        </p>
      )}
      <Button
        variant="plain"
        icon={ZoomOut}
        aria-label="Zoom out"
        onClick={() => viewStore.setState((state) => stepZoom(state, 'out', sampleCount))}
      />
      <Button
        variant="plain"
        icon={ZoomIn}
        aria-label="Zoom in"
        onClick={() => viewStore.setState((state) => stepZoom(state, 'in', sampleCount))}
      />
      <Button
        variant="plain"
        icon={MoveHorizontal}
        onClick={() => viewStore.setState({ viewport: getFullViewport(sampleCount) })}
      >
        Whole drive
      </Button>
    </div>
  );
}
