import type { AlertEvent } from '../alerts/alertEvent';
import type { Highlight } from '../drives/highlights/highlight';
import { EXTRA_CHANNEL_KEYS, type ChannelKey } from '../telemetry/channels';
import { FAULT_NAMES } from '../telemetry/faultFlags';
import type { MinMaxOverview } from './minMaxOverview';

/** The main channels in the order of the values panel and the lanes. */
const MAIN_CHANNEL_ORDER: readonly ChannelKey[] = [
  'rpm',
  'boost',
  'afr',
  'oilTemp',
  'oilPress',
  'coolantTemp',
  'speed',
  'tps',
  'iat',
  'battery',
];

const CHANNEL_ORDER = [...MAIN_CHANNEL_ORDER, ...EXTRA_CHANNEL_KEYS];

/** The channels that say most about an engine, which get a lane first. */
const PREFERRED_LANE_KEYS: readonly ChannelKey[] = [
  'rpm',
  'boost',
  'afr',
  'oilTemp',
  'oilPress',
  'coolantTemp',
  'tps',
];

/** Returns those of `channelKeys` that have data in the drive, once each and in lane order. */
export function filterRecordedChannels(
  overview: MinMaxOverview,
  channelKeys: readonly ChannelKey[],
): ChannelKey[] {
  return CHANNEL_ORDER.filter((key) => channelKeys.includes(key) && overview[key] !== undefined);
}

/** Returns the channels that a drive offers. `extraKeys` go under "More channels". */
export function getRecordedChannels(overview: MinMaxOverview): {
  mainKeys: ChannelKey[];
  extraKeys: ChannelKey[];
} {
  return {
    mainKeys: filterRecordedChannels(overview, MAIN_CHANNEL_ORDER),
    extraKeys: filterRecordedChannels(overview, EXTRA_CHANNEL_KEYS),
  };
}

/** Returns up to `laneCount` lanes for a drive that has just opened. A channel with an alert has precedence. */
export function getDefaultLaneKeys(
  overview: MinMaxOverview,
  alertEvents: readonly AlertEvent[],
  laneCount: number,
): ChannelKey[] {
  const keysByPrecedence = new Set([
    ...alertEvents.map(({ channel }) => channel),
    ...PREFERRED_LANE_KEYS,
    ...CHANNEL_ORDER,
  ]);
  const recordedKeys = [...keysByPrecedence].filter((key) => overview[key] !== undefined);
  return filterRecordedChannels(overview, recordedKeys.slice(0, laneCount));
}

/** Adds `channelKey` to `laneKeys` in lane order, or removes it. */
export function toggleLaneKey(laneKeys: readonly ChannelKey[], channelKey: ChannelKey): ChannelKey[] {
  if (laneKeys.includes(channelKey)) return laneKeys.filter((key) => key !== channelKey);
  return CHANNEL_ORDER.filter((key) => key === channelKey || laneKeys.includes(key));
}

function getHighlightChannelKeys(highlight: Highlight): ChannelKey[] {
  switch (highlight.kind) {
    case 'alert':
      return [highlight.channel];
    case 'fault':
      return FAULT_NAMES[highlight.bitIndex] === 'Knock' ? ['knockLevel'] : [];
    case 'oilPressureDip':
      return ['oilPress'];
    case 'fullThrottlePull':
    case 'dataGap':
      return ['rpm'];
  }
}

/** Adds the lane in which `highlight` can be seen, when its channel was recorded. */
export function addHighlightLane(
  overview: MinMaxOverview,
  laneKeys: readonly ChannelKey[],
  highlight: Highlight,
): ChannelKey[] {
  return filterRecordedChannels(overview, [...laneKeys, ...getHighlightChannelKeys(highlight)]);
}
