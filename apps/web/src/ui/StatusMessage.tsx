import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { PageTitle } from './PageTitle';
import styles from './StatusMessage.module.css';
import text from './text.module.css';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The message is the whole page, so `title` is its main heading. */
  isPage?: boolean;
  /** The next step. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusMessage({
  icon: Icon,
  title,
  description,
  isPage = false,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <div className={styles.message}>
      <span className={styles.icon}>
        <Icon size={30} />
      </span>
      {isPage ? (
        <PageTitle title={title} subtitle={description} />
      ) : (
        <div role="status">
          <p className={styles.title}>{title}</p>
          <p className={text.secondary}>{description}</p>
        </div>
      )}
      {children}
    </div>
  );
}
