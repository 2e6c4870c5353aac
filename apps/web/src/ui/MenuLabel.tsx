import type { ReactNode } from 'react';

import styles from './MenuLabel.module.css';
import text from './text.module.css';

/** The label of a top bar menu: `name` is for screen readers, and `value` shows where there is room. */
export function MenuLabel({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <>
      <span className={text.visuallyHidden}>{name}</span>
      <span className={styles.value}>{value}</span>
    </>
  );
}
