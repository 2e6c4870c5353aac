import { buildOverviewStripOption } from '@engine-telemetry/core/chart/lanesOption';
import { applyOpacity, type Theme } from '@engine-telemetry/core/theme/tokens';
import type { DataZoomComponentOption } from 'echarts/components';
import { useMemo, type ReactNode } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import { useTheme } from '../theme/useTheme';
import { useHasPainted } from '../ui/useHasPainted';
import styles from './ChartCard.module.css';
import { LazyDataZoom } from './LazyDataZoom';
import { Plot } from './Plot';

const HEIGHT = 32;
/** Leaves room for the handles at both ends. */
const SLIDER_INSET = 4;

function createSliderOption({ colors }: Theme): DataZoomComponentOption {
  return {
    type: 'slider',
    top: 0,
    left: 0,
    right: 2 * SLIDER_INSET,
    height: HEIGHT - 1,
    brushSelect: false,
    showDetail: false,
    showDataShadow: false,
    borderColor: 'transparent',
    fillerColor: applyOpacity(colors.accent, 0.14),
    handleIcon: 'path://M2,0a2,2,0,0,1,2,2v27a2,2,0,0,1,-4,0v-27a2,2,0,0,1,2,-2z',
    handleStyle: { color: colors.accent, borderWidth: 0 },
    emphasis: { handleStyle: { color: colors.text }, handleLabel: { show: false } },
  };
}

/** The whole drive, under a dataZoom slider that shows and moves the viewport. */
export function OverviewStrip({ width }: { width: number }): ReactNode {
  const { drive, overview, alertEvents } = useOpenDrive().detail;
  const { sampleCount } = drive;
  const theme = useTheme();
  const hasPainted = useHasPainted();

  const plotOption = useMemo(
    () =>
      buildOverviewStripOption(
        { sampleCount, overview: overview.minMax, alertEvents, width, height: HEIGHT },
        theme,
      ),
    [sampleCount, overview, alertEvents, width, theme],
  );
  const sliderOption = useMemo(() => createSliderOption(theme), [theme]);

  return (
    <div
      className={styles.strip}
      style={{ height: HEIGHT }}
      role="img"
      aria-label="Overview of the whole drive"
    >
      {hasPainted && <Plot option={plotOption} width={width} height={HEIGHT} />}
      <LazyDataZoom option={sliderOption} width={width} height={HEIGHT} />
    </div>
  );
}
