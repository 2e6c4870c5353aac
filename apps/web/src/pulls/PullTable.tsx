import { getCurveValue, type PullLane } from '@engine-telemetry/core/chart/pullComparison';
import type { DrivePull } from '@engine-telemetry/core/chart/pullSlots';
import { formatDayInline } from '@engine-telemetry/core/format/dates';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import { CHANNELS } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValue } from '@engine-telemetry/core/telemetry/units';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';

import { useUnits } from '../preferences/usePreferences';
import { Button } from '../ui/Button';
import { ItemText } from '../ui/ItemText';
import surfaces from '../ui/surfaces.module.css';
import { useNow } from '../ui/useNow';
import styles from './pulls.module.css';
import type { PullSlotsProps } from './pullSlotsProps';
import { SlotBadge } from './SlotBadge';

interface PullTableProps extends PullSlotsProps {
  lanes: readonly PullLane[];
  cursorRpm: number;
}

/** The legend of the comparison, with each pull's values at `cursorRpm`. */
export function PullTable({ lanes, cursorRpm, slots, onToggle }: PullTableProps): ReactNode {
  const units = useUnits();
  const nowEpochMs = useNow();
  if (!slots.some(Boolean)) return null;

  function renderRow({ drive, pull }: DrivePull, slotIndex: number): ReactNode {
    return (
      <tr key={slotIndex}>
        <th scope="row">
          <span className={surfaces.row}>
            <SlotBadge slotIndex={slotIndex} />
            <ItemText
              title={drive.name}
              detail={`${formatDuration(pull.startMs)} · ${formatDayInline(drive.startedAt, nowEpochMs)}`}
            />
          </span>
        </th>
        {lanes.map(({ channelKey, curves }) => (
          <td key={channelKey}>
            {formatChannelValue(channelKey, getCurveValue(curves[slotIndex] ?? [], cursorRpm), units)}
          </td>
        ))}
        <td>
          <Button
            variant="plain"
            icon={X}
            aria-label={`Remove pull ${slotIndex + 1}`}
            onClick={() => onToggle({ drive, pull })}
          />
        </td>
      </tr>
    );
  }

  return (
    <table className={styles.table} aria-label="Compared pulls">
      <thead>
        <tr>
          <th scope="col">Pull</th>
          {lanes.map(({ channelKey }) => (
            <th key={channelKey} scope="col">
              {CHANNELS[channelKey].shortLabel}
            </th>
          ))}
          <td />
        </tr>
      </thead>
      <tbody>{slots.map((slot, slotIndex) => slot && renderRow(slot, slotIndex))}</tbody>
    </table>
  );
}
