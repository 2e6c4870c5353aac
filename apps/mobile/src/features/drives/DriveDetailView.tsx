import { getDurationMs } from '@engine-telemetry/core/drives/sampleTiming';
import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { DriveDetailContent, type DriveDetailContentProps } from './DriveDetailContent';

interface DriveDetailViewProps extends DriveDetailContentProps {
  headerActions?: ReactNode;
}

/** The Drive detail screen of an own or a shared drive. */
export function DriveDetailView({ headerActions, ...contentProps }: DriveDetailViewProps): ReactNode {
  const { clock } = useServices();
  const { drive, vehicleName } = contentProps.detail;
  const subtitleParts = [
    formatDayAndTime(drive.startedAt, clock.getEpochMs()),
    vehicleName,
    formatDuration(getDurationMs(drive.sampleCount)),
  ];
  const subtitle = subtitleParts.filter((part) => part !== null).join(' · ');

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={<BackHeader title={drive.name} subtitle={subtitle} actions={headerActions} />}
    >
      <DriveDetailContent key={drive.id} {...contentProps} />
    </Screen>
  );
}
