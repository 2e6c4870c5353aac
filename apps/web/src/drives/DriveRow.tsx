import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import { THUMBNAIL_SIZE, type DriveSummary } from '@engine-telemetry/core/drives/driveSummary';
import { formatTimeOfDay } from '@engine-telemetry/core/format/dates';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { ChartLine, OctagonAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { ItemText } from '../ui/ItemText';
import surfaces from '../ui/surfaces.module.css';
import styles from './DriveRow.module.css';
import { DriveStatistics } from './DriveStatistics';
import { formatDriveSubtitle } from './formatDriveSubtitle';

function Thumbnail({ summary: { routeThumbnail, speedThumbnail } }: { summary: DriveSummary }): ReactNode {
  const points = routeThumbnail.length > 0 ? routeThumbnail : speedThumbnail;
  if (points.length === 0) return <ChartLine size={22} color="var(--color-textMuted)" />;
  return (
    <svg className={styles.thumbnail} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`} aria-hidden>
      <polyline points={points.join(' ')} vectorEffect="non-scaling-stroke" />
    </svg>
  );
}

export function DriveRow({ drive, href }: { drive: ListedDrive; href: string }): ReactNode {
  const { alertCount } = drive.summary;
  return (
    <li>
      <Link href={href} className={styles.row}>
        <div className={surfaces.row}>
          <span className={surfaces.iconTile}>
            <Thumbnail summary={drive.summary} />
          </span>
          <ItemText
            title={drive.name}
            detail={formatDriveSubtitle(formatTimeOfDay(drive.startedAt), drive)}
          />
          {alertCount > 0 && (
            <span className={styles.alerts}>
              <OctagonAlert size={15} />
              {formatCount(alertCount, 'alert')}
            </span>
          )}
        </div>
        <DriveStatistics drive={drive} />
      </Link>
    </li>
  );
}
