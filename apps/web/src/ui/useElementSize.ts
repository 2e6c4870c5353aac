import { useLayoutEffect, useState, type RefObject } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** Returns the element's size in CSS pixels. It is 0 × 0 only in the first render, which is never painted. */
export function useElementSize(elementRef: RefObject<HTMLElement | null>): Size {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (element === null) return;
    const measureElement = (): void => {
      setWidth(element.clientWidth);
      setHeight(element.clientHeight);
    };
    measureElement();
    const observer = new ResizeObserver(measureElement);
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);

  return { width, height };
}
