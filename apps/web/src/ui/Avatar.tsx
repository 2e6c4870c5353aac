import type { ReactNode } from 'react';

import styles from './Avatar.module.css';

export function Avatar({ email }: { email: string }): ReactNode {
  return (
    <span className={styles.avatar} aria-hidden>
      {email.charAt(0)}
    </span>
  );
}
