import { useEffect, type RefObject } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import { applyChartKey } from './applyChartKey';

/** These keys also work while the chart has no focus, as after a click on a highlight. */
const PAGE_WIDE_KEYS = ['ArrowLeft', 'ArrowRight'];

export function useChartKeys(chartRef: RefObject<HTMLElement | null>): void {
  const { detail, viewStore } = useOpenDrive();
  const { sampleCount } = detail.drive;

  useEffect(() => {
    function isChartKey({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
      if (altKey || ctrlKey || metaKey) return false;
      if (target === chartRef.current) return true;
      return (
        PAGE_WIDE_KEYS.includes(key) && target instanceof Element && !target.closest('dialog, [popover]')
      );
    }

    function handleKeyDown(event: KeyboardEvent): void {
      const nextState = isChartKey(event) ? applyChartKey(viewStore.getState(), event, sampleCount) : null;
      if (nextState === null) return;
      event.preventDefault();
      viewStore.setState(nextState);
    }

    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [chartRef, sampleCount, viewStore]);
}
