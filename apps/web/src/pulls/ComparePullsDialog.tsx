import { MAX_COMPARED_PULL_COUNT } from '@engine-telemetry/core/chart/pullComparison';
import { createInitialSlots, togglePull, type DrivePull } from '@engine-telemetry/core/chart/pullSlots';
import { isPull } from '@engine-telemetry/core/drives/highlights/highlight';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { queryClient } from '../api/queryClient';
import { useOpenDrive } from '../driveView/openDrive';
import { Dialog } from '../ui/Dialog';
import { PullComparison } from './PullComparison';
import { PullPicker } from './PullPicker';
import styles from './pulls.module.css';

export default function ComparePullsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { drive, overview } = useOpenDrive().detail;
  const [slots, setSlots] = useState(() =>
    createInitialSlots(overview.highlights.filter(isPull).map((pull) => ({ drive, pull }))),
  );

  function handleToggle(drivePull: DrivePull): void {
    setSlots(togglePull(slots, drivePull) ?? slots);
  }

  // A share link's page has no provider of its own, which keeps TanStack Query out of its first scripts.
  return (
    <QueryClientProvider client={queryClient}>
      <Dialog
        isWide
        title="Compare pulls"
        description={`See how boost, mixture and ignition change with RPM in up to ${MAX_COMPARED_PULL_COUNT} pulls.`}
        onClose={onClose}
      >
        <div className={styles.columns}>
          <PullComparison slots={slots} onToggle={handleToggle} />
          <PullPicker slots={slots} onToggle={handleToggle} />
        </div>
      </Dialog>
    </QueryClientProvider>
  );
}
