import { findSlotIndex, type DrivePull, type PullSlots } from '@engine-telemetry/core/chart/pullSlots';
import { describeHighlight } from '@engine-telemetry/core/drives/highlights/describeHighlight';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import type { ReactNode } from 'react';

import { ListRow } from '../../../ui/ListRow';
import { usePreference } from '../../preferences/usePreference';
import { CollapsibleRowGroup } from '../CollapsibleRowGroup';
import { SlotBadge } from './SlotBadge';

export interface PullSelectionProps {
  slots: PullSlots;
  onToggle: (drivePull: DrivePull) => void;
}

/** The pulls of one drive, as checkboxes. */
export function PullList({
  pulls,
  slots,
  onToggle,
}: PullSelectionProps & { pulls: readonly DrivePull[] }): ReactNode {
  const units = usePreference('units');
  const rows = pulls.map((drivePull) => {
    const slotIndex = findSlotIndex(slots, drivePull);
    return (
      <ListRow
        key={drivePull.pull.startMs}
        role="checkbox"
        aria-checked={slotIndex !== null}
        label={`Pull at ${formatDuration(drivePull.pull.startMs)}`}
        description={describeHighlight(drivePull.pull, units).detail}
        leading={<SlotBadge slotIndex={slotIndex} />}
        onPress={() => onToggle(drivePull)}
      />
    );
  });
  return <CollapsibleRowGroup rowsByNoun={{ pulls: rows }} />;
}
