import type { ReactNode } from 'react';

import styles from './ItemText.module.css';
import text from './text.module.css';

/** The two lines of a list row. It takes the row's free width and truncates `title`. */
export function ItemText({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <span className={styles.item}>
      <strong className={text.truncated} title={title}>
        {title}
      </strong>
      <span className={text.caption}>{detail}</span>
    </span>
  );
}
