import { formatDuration } from '../format/durations';
import type { ChannelKey } from '../telemetry/channels';
import { formatChannelValue, formatDistance, getDisplayUnit, type UnitPreferences } from '../telemetry/units';
import type { Drive } from './drive';
import { getDurationMs } from './sampleTiming';

interface DriveStatistic {
  label: string;
  value: string;
  /** Empty when there is no value, and when the label names the unit. */
  unit: string;
  /** An alert fired on this statistic's channel. */
  isAlert: boolean;
}

const MAXIMA = {
  maxSpeed: { label: 'Top speed', channelKey: 'speed' },
  maxBoost: { label: 'Max boost', channelKey: 'boost' },
  maxOilTemp: { label: 'Max oil', channelKey: 'oilTemp' },
  maxCoolantTemp: { label: 'Max coolant', channelKey: 'coolantTemp' },
  maxRpm: { label: 'Max RPM', channelKey: 'rpm' },
} as const satisfies Record<string, { label: string; channelKey: ChannelKey }>;

export type DriveStatisticKey = 'duration' | 'distance' | keyof typeof MAXIMA;

/** Returns one labelled figure of `drive` in the viewer's `units`. */
export function getDriveStatistic(
  { sampleCount, summary }: Pick<Drive, 'sampleCount' | 'summary'>,
  key: DriveStatisticKey,
  units: UnitPreferences,
): DriveStatistic {
  if (key === 'duration') {
    return { label: 'Duration', value: formatDuration(getDurationMs(sampleCount)), unit: '', isAlert: false };
  }
  if (key === 'distance') {
    const { value, unit } = formatDistance(summary.distanceKm, units);
    return { label: 'Distance', value, unit: summary.distanceKm === null ? '' : unit, isAlert: false };
  }
  const { label, channelKey } = MAXIMA[key];
  return {
    label,
    value: formatChannelValue(channelKey, summary[key], units),
    unit: summary[key] === null || channelKey === 'rpm' ? '' : getDisplayUnit(channelKey, units).label,
    isAlert: summary.alertChannels.some((alertChannel) => alertChannel === channelKey),
  };
}
