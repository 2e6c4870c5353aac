import { init, use as registerExtensions, type EChartsType } from 'echarts/core';
import { CanvasRenderer } from 'echarts/renderers';
import { useLayoutEffect, useRef, type RefObject } from 'react';

import type { Size } from '../ui/useElementSize';

registerExtensions([CanvasRenderer]);

/** Keeps an echarts instance of the given size in `containerRef`. The result is set before the caller's effects run. */
export function useEcharts(
  containerRef: RefObject<HTMLElement | null>,
  { width, height }: Size,
): RefObject<EChartsType | null> {
  const instanceRef = useRef<EChartsType>(null);

  useLayoutEffect(() => {
    if (instanceRef.current === null) {
      instanceRef.current = init(containerRef.current, null, { width, height });
    } else {
      instanceRef.current.resize({ width, height });
    }
  }, [containerRef, width, height]);

  useLayoutEffect(
    () => () => {
      instanceRef.current?.dispose();
      instanceRef.current = null;
    },
    [],
  );

  return instanceRef;
}
