import { createInitialSlots, togglePull, type DrivePull } from '@engine-telemetry/core/chart/pullSlots';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';

import { LoadingView } from '../../../ui/LoadingView';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { Section } from '../../../ui/Section';
import { StateView } from '../../../ui/StateView';
import { useShowToast } from '../../../ui/Toast';
import { OtherDrives } from './OtherDrives';
import { PullChartPanes } from './PullChartPanes';
import { PullList } from './PullList';
import { useDrivePulls, type DriveWithPulls } from './pullQueries';
import type { PullSource } from './pullSource';

const NO_FREE_SLOT_TOAST = { icon: CircleAlert, message: 'Four pulls at most. Remove one first.' };

function PullComparison({ source, drive, pulls }: DriveWithPulls & { source: PullSource }): ReactNode {
  const showToast = useShowToast();
  const [slots, setSlots] = useState(() => createInitialSlots(pulls));

  function handleToggle(drivePull: DrivePull): void {
    const nextSlots = togglePull(slots, drivePull);
    if (nextSlots === null) showToast(NO_FREE_SLOT_TOAST);
    else setSlots(nextSlots);
  }

  return (
    <PullChartPanes source={source} slots={slots} onToggle={handleToggle}>
      <Section title="This drive">
        <PullList pulls={pulls} slots={slots} onToggle={handleToggle} />
      </Section>
      <Section title="Other drives">
        <OtherDrives source={source} drive={drive} slots={slots} onToggle={handleToggle} />
      </Section>
    </PullChartPanes>
  );
}

/** The Compare pulls screen, which starts from the pulls of drive `driveId`. */
export function ComparePullsView({ driveId, source }: { driveId: string; source: PullSource }): ReactNode {
  const { data, isPending, refetch } = useDrivePulls(source, driveId);
  const hasPulls = data !== undefined && data.pulls.length > 0;

  function renderContent(): ReactNode {
    if (hasPulls) return <PullComparison key={driveId} source={source} {...data} />;
    if (isPending) return <LoadingView label="Loading pulls…" />;
    if (data === undefined) {
      return (
        <StateView
          icon={CircleAlert}
          iconColor="danger"
          title="Couldn't load the pulls"
          message="If it happens again, the drive may no longer be available."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      );
    }
    return (
      <StateView
        icon={Zap}
        title="No pulls in this drive"
        message="Open a drive with a full-throttle pull among its highlights."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen
      isScrollable={!hasPulls}
      isFullWidth
      header={<BackHeader title="Compare pulls" subtitle={data?.drive.name} />}
    >
      {renderContent()}
    </Screen>
  );
}
