import { isRangeLoaded } from '@engine-telemetry/core/chart/sampleLoadState';
import { getSpanMs } from '@engine-telemetry/core/chart/viewport';
import { getRangeStatistics } from '@engine-telemetry/core/drives/rangeStatistics';
import { formatElapsedTenths } from '@engine-telemetry/core/format/durations';
import { CHANNELS } from '@engine-telemetry/core/telemetry/channels';
import { formatChannelValue, getUnitSuffix } from '@engine-telemetry/core/telemetry/units';
import { X, ZoomIn } from 'lucide-react';
import type { ReactNode } from 'react';

import { useUnits } from '../preferences/usePreferences';
import { getChannelColor } from '../theme/applyTheme';
import { Button } from '../ui/Button';
import { ItemText } from '../ui/ItemText';
import surfaces from '../ui/surfaces.module.css';
import table from '../ui/table.module.css';
import { useLoadState, useOpenDrive, useViewState } from './openDrive';
import { getSelectedSamples, getSelectedTimes, zoomToSelection } from './viewState';

const STATISTIC_KEYS = ['min', 'mean', 'max'] as const;

/** The minimum, mean and maximum of each lane over the selected range, from raw samples. */
export function SelectionCard(): ReactNode {
  const { detail, viewStore } = useOpenDrive();
  const selection = useViewState((state) => state.selection);
  const laneKeys = useViewState((state) => state.laneKeys);
  const loadState = useLoadState((state) => state);
  const units = useUnits();
  if (selection === null) return null;

  const times = getSelectedTimes(selection);
  const isLoaded = isRangeLoaded(loadState, times);

  return (
    <section className={surfaces.card} aria-label="Selected range" aria-busy={!isLoaded}>
      <div className={surfaces.row}>
        <ItemText
          title={`${formatElapsedTenths(times.startMs)} to ${formatElapsedTenths(times.endMs)}`}
          detail={isLoaded ? `${formatElapsedTenths(getSpanMs(times))} selected` : 'Loading samples…'}
        />
        <Button
          icon={ZoomIn}
          onClick={() => viewStore.setState((state) => zoomToSelection(state, detail.drive.sampleCount))}
        >
          Zoom
        </Button>
        <Button
          variant="plain"
          icon={X}
          aria-label="Clear selection"
          onClick={() => viewStore.setState({ selection: null })}
        />
      </div>
      <table className={table.numbers}>
        <thead>
          <tr>
            <th scope="col">Channel</th>
            <th scope="col">Min</th>
            <th scope="col">Mean</th>
            <th scope="col">Max</th>
          </tr>
        </thead>
        <tbody>
          {laneKeys.map((channelKey) => {
            const statistics = isLoaded
              ? getRangeStatistics(loadState.samples, channelKey, getSelectedSamples(selection))
              : null;
            return (
              <tr key={channelKey}>
                <th scope="row" style={{ color: getChannelColor(channelKey) }}>
                  {CHANNELS[channelKey].shortLabel} <small>{getUnitSuffix(channelKey, units)}</small>
                </th>
                {STATISTIC_KEYS.map((key) => (
                  <td key={key}>{formatChannelValue(channelKey, statistics?.[key] ?? null, units)}</td>
                ))}
              </tr>
            );
          })}
        </tbody>
      </table>
    </section>
  );
}
