import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { getDisplayUnit, type UnitPreferences } from '@engine-telemetry/core/telemetry/units';

/** Returns the unit to show beside a channel's label, or an empty string when the label already says it. */
export function getUnitLabel(channelKey: ChannelKey, units: UnitPreferences): string {
  return channelKey === 'rpm' || channelKey === 'afr' ? '' : getDisplayUnit(channelKey, units).label;
}
