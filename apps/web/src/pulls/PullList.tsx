import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import { findSlotIndex } from '@engine-telemetry/core/chart/pullSlots';
import { describeHighlight } from '@engine-telemetry/core/drives/highlights/describeHighlight';
import { isPull } from '@engine-telemetry/core/drives/highlights/highlight';
import { formatDuration } from '@engine-telemetry/core/format/durations';
import type { ReactNode } from 'react';

import { useUnits } from '../preferences/usePreferences';
import { ItemText } from '../ui/ItemText';
import text from '../ui/text.module.css';
import styles from './pulls.module.css';
import type { PullSlotsProps } from './pullSlotsProps';
import { SlotBadge } from './SlotBadge';

export function PullList({
  detail: { drive, overview },
  slots,
  onToggle,
}: PullSlotsProps & { detail: DriveDetail }): ReactNode {
  const units = useUnits();
  const isFull = !slots.includes(null);

  return (
    <>
      <p role="status" className={text.caption}>
        {isFull ? 'Remove a pull to add another.' : 'Choose a pull to add it.'}
      </p>
      <div role="group" aria-label="Pulls" className={styles.pulls}>
        {overview.highlights.filter(isPull).map((pull) => {
          const slotIndex = findSlotIndex(slots, { drive, pull });
          return (
            <button
              key={pull.startMs}
              type="button"
              className={styles.pull}
              aria-pressed={slotIndex !== null}
              aria-disabled={isFull && slotIndex === null}
              onClick={() => onToggle({ drive, pull })}
            >
              <SlotBadge slotIndex={slotIndex} />
              <ItemText
                title={`Pull at ${formatDuration(pull.startMs)}`}
                detail={describeHighlight(pull, units).detail}
              />
            </button>
          );
        })}
      </div>
    </>
  );
}
