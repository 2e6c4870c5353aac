import type { ReactNode } from 'react';

import styles from './chart.module.css';

interface CursorLineProps {
  x: number;
  dots: readonly { y: number; color: string }[];
}

export function CursorLine({ x, dots }: CursorLineProps): ReactNode {
  return (
    <div className={styles.cursorLine} style={{ translate: `${Math.round(x)}px` }}>
      {dots.map(({ y, color }, index) => (
        <span key={index} style={{ top: y, background: color }} />
      ))}
    </div>
  );
}
