import { buildOverviewStripOption } from '@engine-telemetry/core/chart/lanesOption';
import { getFullViewport } from '@engine-telemetry/core/chart/viewport';
import { useMemo, type ReactNode } from 'react';

import { useOpenDrive, useViewState } from '../driveView/openDrive';
import { useTheme } from '../theme/useTheme';
import { useHasPainted } from '../ui/useHasPainted';
import styles from './ChartCard.module.css';
import { getChartSource } from './getChartSource';
import { LazyDataZoom } from './LazyDataZoom';
import { Plot } from './Plot';

const HEIGHT = 32;

function ViewportWindow({ sampleCount, width }: { sampleCount: number; width: number }): ReactNode {
  const { startMs, endMs } = useViewState((state) => state.viewport);
  const pixelsPerMs = width / getFullViewport(sampleCount).endMs;
  return (
    <div
      className={styles.window}
      style={{ left: startMs * pixelsPerMs, width: (endMs - startMs) * pixelsPerMs }}
    />
  );
}

function OverviewPlot({ width }: { width: number }): ReactNode {
  const { detail } = useOpenDrive();
  const theme = useTheme();
  const option = useMemo(
    () => buildOverviewStripOption({ ...getChartSource(detail), width, height: HEIGHT }, theme),
    [detail, width, theme],
  );
  return <Plot option={option} width={width} height={HEIGHT} />;
}

/** The whole drive, with the viewport as a window that a dataZoom slider moves and resizes. */
export function OverviewStrip({ width }: { width: number }): ReactNode {
  const { detail } = useOpenDrive();
  const hasPainted = useHasPainted();

  return (
    <div
      className={styles.strip}
      style={{ height: HEIGHT }}
      role="img"
      aria-label="Overview of the whole drive"
    >
      {hasPainted && <OverviewPlot width={width} />}
      <ViewportWindow sampleCount={detail.drive.sampleCount} width={width} />
      <LazyDataZoom type="slider" width={width} height={HEIGHT} />
    </div>
  );
}
