import { EyeOff, MapPinOff, type LucideIcon } from 'lucide-react';
import { lazy, Suspense, type ReactNode } from 'react';

import { useOpenDrive } from '../driveView/openDrive';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { ItemText } from '../ui/ItemText';
import styles from './RouteCard.module.css';

const RouteMap = lazy(() => import('./RouteMap'));

function MissingRoute({
  icon: Icon,
  title,
  detail,
}: {
  icon: LucideIcon;
  title: string;
  detail: string;
}): ReactNode {
  return (
    <div className={styles.missing}>
      <Icon size={20} color="var(--color-textMuted)" />
      <ItemText title={title} detail={detail} />
    </div>
  );
}

export function RouteCard(): ReactNode {
  const { overview, includeRoute } = useOpenDrive().detail;
  if (!includeRoute) {
    return (
      <MissingRoute icon={EyeOff} title="Route not shared" detail="The owner shared the engine data only." />
    );
  }
  if (overview.route.length === 0) {
    return (
      <MissingRoute
        icon={MapPinOff}
        title="No route recorded"
        detail="This drive was recorded without GPS."
      />
    );
  }
  return (
    <ErrorBoundary
      fallback={
        <MissingRoute
          icon={MapPinOff}
          title="The map could not load"
          detail="Reload the page to try again."
        />
      }
    >
      <section className={styles.card} aria-label="Route">
        <Suspense>
          <RouteMap route={overview.route} />
        </Suspense>
      </section>
    </ErrorBoundary>
  );
}
