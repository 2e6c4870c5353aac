import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { PageTitle } from '../ui/PageTitle';
import styles from './ListPage.module.css';

interface ListPageProps {
  title: string;
  subtitle?: string;
  parent?: { label: string; href: string };
  children: ReactNode;
}

/** A centred column under a title, with an optional link to the parent page. */
export function ListPage({ title, subtitle, parent, children }: ListPageProps): ReactNode {
  return (
    <div className={styles.page}>
      {parent && (
        <Link href={parent.href} className={styles.parentLink} aria-label={`Back to ${parent.label}`}>
          <ChevronLeft size={18} />
          {parent.label}
        </Link>
      )}
      <PageTitle title={title} subtitle={subtitle} />
      {children}
    </div>
  );
}
