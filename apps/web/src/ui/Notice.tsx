import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { ItemText } from './ItemText';
import styles from './Notice.module.css';

interface NoticeProps {
  title: string;
  detail: string;
  /** The next step. */
  children?: ReactNode;
}

/** A warning about one part of a page that is otherwise usable. */
export function Notice({ title, detail, children }: NoticeProps): ReactNode {
  return (
    <div role="alert" className={styles.notice}>
      <TriangleAlert size={20} color="var(--color-warning)" />
      <ItemText title={title} detail={detail} />
      {children}
    </div>
  );
}
