import { getRecordedChannels, toggleLaneKey } from '@engine-telemetry/core/chart/chartChannels';
import { CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValue, getUnitSuffix } from '@engine-telemetry/core/telemetry/units';
import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';

import { useUnits } from '../preferences/usePreferences';
import { getChannelColor } from '../theme/applyTheme';
import { useCursorValues, useOpenDrive, useViewState } from './openDrive';
import styles from './ValuesPanel.module.css';

/** The values at the cursor. Each is also the switch of its channel's lane. */
export function ValuesPanel(): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const { mainKeys, extraKeys } = getRecordedChannels(detail.overview.minMax);
  const laneKeys = useViewState((state) => state.laneKeys);
  const hasSelection = useViewState((state) => state.selection !== null);
  const values = useCursorValues();
  const units = useUnits();

  function renderTile(channelKey: ChannelKey): ReactNode {
    const isShown = laneKeys.includes(channelKey);
    return (
      <button
        key={channelKey}
        type="button"
        className={styles.tile}
        aria-pressed={isShown}
        onClick={() => viewStore.setState({ laneKeys: toggleLaneKey(laneKeys, channelKey) })}
      >
        <span style={{ color: isShown ? getChannelColor(channelKey) : undefined }}>
          {CHANNELS[channelKey].shortLabel}
        </span>{' '}
        <strong>
          {formatChannelValue(channelKey, values?.[channelKey] ?? null, units)}
          <small> {getUnitSuffix(channelKey, units)}</small>
        </strong>
      </button>
    );
  }

  return (
    <section className={clsx(hasSelection && styles.withSelection)} aria-label="Values at the cursor">
      <div className={styles.grid}>{mainKeys.map(renderTile)}</div>
      {extraKeys.length > 0 && (
        <details className={styles.more}>
          <summary>
            More channels ({extraKeys.length}) <ChevronDown size={16} />
          </summary>
          <div className={styles.grid}>{extraKeys.map(renderTile)}</div>
        </details>
      )}
    </section>
  );
}
