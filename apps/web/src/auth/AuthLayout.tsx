import { ChartLine, LinkIcon, Zap } from 'lucide-react';
import type { ReactNode } from 'react';

import { Logo } from '../layout/Logo';
import { ItemText } from '../ui/ItemText';
import { PageTitle } from '../ui/PageTitle';
import surfaces from '../ui/surfaces.module.css';
import styles from './AuthLayout.module.css';

const FEATURES = [
  {
    Icon: ChartLine,
    title: 'Every channel on one timeline',
    detail: 'From a whole session down to a tenth of a second.',
  },
  {
    Icon: Zap,
    title: 'See what a new tune changed',
    detail: 'Overlay boost, mixture and ignition from any pull.',
  },
  {
    Icon: LinkIcon,
    title: 'Share with your mechanic',
    detail: 'One drive by link, or a whole car by invitation.',
  },
];

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactNode {
  return (
    <div className={styles.layout}>
      <div className={styles.card}>
        <PageTitle title={title} subtitle={subtitle} />
        {children}
      </div>
      <div className={styles.introduction}>
        <Logo size={104} />
        <p className={styles.headline}>Your drives, on the big screen</p>
        {FEATURES.map(({ Icon, ...feature }) => (
          <div key={feature.title} className={surfaces.row}>
            <span className={surfaces.iconTile}>
              <Icon size={22} />
            </span>
            <ItemText {...feature} />
          </div>
        ))}
      </div>
    </div>
  );
}
