import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import styles from './ErrorText.module.css';

/** Renders nothing without a `message`. */
export function ErrorText({ id, message }: { id?: string; message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <p id={id} role="alert" className={styles.error}>
      <CircleAlert size={16} />
      {message}
    </p>
  );
}
