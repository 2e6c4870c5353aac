import { MAX_COMPARED_PULL_COUNT } from '@engine-telemetry/core/chart/pullComparison';
import { isPull } from '@engine-telemetry/core/drives/highlights/highlight';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { queryClient } from '../api/queryClient';
import { useOpenDrive } from '../driveView/openDrive';
import { Dialog } from '../ui/Dialog';
import { PullComparison } from './PullComparison';
import { PullPicker } from './PullPicker';
import styles from './pulls.module.css';
import { createPullSlots } from './pullSlots';

const INITIAL_PULL_COUNT = 2;

export default function ComparePullsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { drive, overview } = useOpenDrive().detail;
  const [slots, setSlots] = useState(() =>
    createPullSlots(
      overview.highlights
        .filter(isPull)
        .slice(0, INITIAL_PULL_COUNT)
        .map((pull) => ({ drive, pull })),
    ),
  );

  // A share link's page has no provider of its own, which keeps TanStack Query out of its first scripts.
  return (
    <QueryClientProvider client={queryClient}>
      <Dialog
        isWide
        title="Compare pulls"
        description={`Boost, mixture and ignition angle against RPM, for up to ${MAX_COMPARED_PULL_COUNT} pulls.`}
        onClose={onClose}
      >
        <div className={styles.columns}>
          <PullComparison slots={slots} onChange={setSlots} />
          <PullPicker slots={slots} onChange={setSlots} />
        </div>
      </Dialog>
    </QueryClientProvider>
  );
}
