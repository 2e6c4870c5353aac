import type { ReactNode } from 'react';

import styles from './PageTitle.module.css';
import text from './text.module.css';

/** The page's heading, which is also the title of its browser tab. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <div>
      <title>{`${title} · Engine Telemetry`}</title>
      <h1 className={styles.title} title={title}>
        {title}
      </h1>
      {subtitle && <p className={text.secondary}>{subtitle}</p>}
    </div>
  );
}
