import type { Drive } from '@engine-telemetry/core/drives/drive';
import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { formatCount } from '@engine-telemetry/core/format/numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { LoadingView } from '../../../ui/LoadingView';
import { Sheet } from '../../../ui/Sheet';
import { CollapsibleRowGroup } from '../CollapsibleRowGroup';
import { LoadErrorNotice } from '../LoadErrorNotice';
import { PullList, type PullSelectionProps } from './PullList';
import { useDrivePulls, useOtherDrives } from './pullQueries';
import type { PullSource } from './pullSource';
import { SlotBadge } from './SlotBadge';

interface DrivePickerProps extends PullSelectionProps {
  source: PullSource;
  drive: Drive;
}

function DrivePullsSheet({
  source,
  drive,
  onClose,
  ...selection
}: DrivePickerProps & { onClose: () => void }): ReactNode {
  const { data, isPending, isError, refetch } = useDrivePulls(source, drive.id);
  return (
    <Sheet title={drive.name} message="Choose the pulls to compare." onClose={onClose}>
      {isPending && <LoadingView label="Loading pulls…" />}
      {isError && <LoadErrorNotice title="Couldn't load its pulls" onRetry={() => void refetch()} />}
      {data && <PullList pulls={data.pulls} {...selection} />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** The other drives of the vehicle of `drive`. Each opens a sheet with its pulls. */
export function OtherDrives({ source, drive, slots, onToggle }: DrivePickerProps): ReactNode {
  const { clock } = useServices();
  const { data: drives, isPending, isError, refetch } = useOtherDrives(source, drive);
  const [openDrive, setOpenDrive] = useState<Drive | null>(null);

  if (isPending) return <LoadingView label="Looking for other drives…" />;
  if (isError) {
    return <LoadErrorNotice title="Couldn't load the other drives" onRetry={() => void refetch()} />;
  }
  if (drives.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">
          {drive.vehicleId === null
            ? "Assign this drive to a vehicle to compare it with that vehicle's other drives."
            : 'No other drive of this vehicle has a full-throttle pull yet.'}
        </AppText>
      </Card>
    );
  }

  const rows = drives.map((otherDrive) => (
    <ListRow
      key={otherDrive.id}
      label={otherDrive.name}
      description={`${formatDayAndTime(otherDrive.startedAt, clock.getEpochMs())} · ${formatCount(otherDrive.summary.pullCount, 'pull')}`}
      trailing={
        <View style={styles.badges}>
          {slots.map(
            (slot, slotIndex) =>
              slot?.drive.id === otherDrive.id && <SlotBadge key={slotIndex} slotIndex={slotIndex} />,
          )}
        </View>
      }
      hasChevron
      onPress={() => setOpenDrive(otherDrive)}
    />
  ));

  return (
    <>
      <CollapsibleRowGroup rowsByNoun={{ drives: rows }} />
      {openDrive !== null && (
        <DrivePullsSheet
          source={source}
          drive={openDrive}
          slots={slots}
          onToggle={onToggle}
          onClose={() => setOpenDrive(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', gap: 4 } });
