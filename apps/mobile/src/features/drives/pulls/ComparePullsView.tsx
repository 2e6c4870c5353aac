import { createInitialSlots, togglePull, type DrivePull } from '@engine-telemetry/core/chart/pullSlots';
import { clampValue } from '@engine-telemetry/core/format/numbers';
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
import { Panes } from '../Panes';
import { usePaneLayout } from '../usePaneLayout';
import { OtherDrives } from './OtherDrives';
import { PullChartCard } from './PullChartCard';
import { PullList } from './PullList';
import { useDrivePulls, type DriveWithPulls } from './pullQueries';
import type { PullSource } from './pullSource';

const MIN_PLOT_HEIGHT = 240;
const MAX_PLOT_HEIGHT = 540;

function PullComparison({ source, drive, pulls }: DriveWithPulls & { source: PullSource }): ReactNode {
  const layout = usePaneLayout();
  const showToast = useShowToast();
  const [slots, setSlots] = useState(() => createInitialSlots(pulls));
  const heightFraction = layout.isSplit ? 0.65 : 0.48;
  const plotHeight = clampValue(
    Math.round(layout.visibleHeight * heightFraction),
    MIN_PLOT_HEIGHT,
    MAX_PLOT_HEIGHT,
  );

  function handleToggle(drivePull: DrivePull): void {
    const nextSlots = togglePull(slots, drivePull);
    if (nextSlots === null)
      showToast({ icon: CircleAlert, message: 'Four pulls at most. Remove one first.' });
    else setSlots(nextSlots);
  }

  return (
    <Panes
      layout={layout}
      chart={
        <PullChartCard
          source={source}
          slots={slots}
          onToggle={handleToggle}
          width={layout.plotWidth}
          height={plotHeight}
        />
      }
      afterChart={
        <>
          <Section title="This drive">
            <PullList pulls={pulls} slots={slots} onToggle={handleToggle} />
          </Section>
          <Section title="Other drives">
            <OtherDrives source={source} drive={drive} slots={slots} onToggle={handleToggle} />
          </Section>
        </>
      }
    />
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
          title="Couldn’t load the pulls"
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
