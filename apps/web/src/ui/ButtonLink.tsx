import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import styles from './Button.module.css';

export function ButtonLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <Link href={href} className={clsx(styles.button, styles.primary)}>
      {children}
    </Link>
  );
}
