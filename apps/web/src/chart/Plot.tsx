import { installLineShape } from '@engine-telemetry/core/chart/lineShape';
import type { PlotOption } from '@engine-telemetry/core/chart/plotOption';
import { GraphicComponent } from 'echarts/components';
import { use as registerExtensions } from 'echarts/core';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { Size } from '../ui/useElementSize';
import styles from './chart.module.css';
import { useEcharts } from './useEcharts';

registerExtensions([GraphicComponent, installLineShape]);

/** Draws one of core's chart options over its positioned parent. */
export function Plot({ option, width, height }: Size & { option: PlotOption }): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const instanceRef = useEcharts(containerRef, { width, height });

  // A layout effect draws the lines in the same frame as their labels.
  useLayoutEffect(() => {
    instanceRef.current?.setOption(option, { replaceMerge: ['graphic'] });
  }, [instanceRef, option]);

  return <div ref={containerRef} className={styles.layer} />;
}
