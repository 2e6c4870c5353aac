import type { CompanionSnapshot, CompanionValue } from '../../../services/companionDisplay';

/** Mirrors `WatchPayload` in targets/watch/WatchPayload.swift. */
interface WatchPayload {
  isLive: boolean;
  alertText: string | null;
  signalIds: string[];
  primaryTile: CompanionValue;
  tileRows: CompanionValue[][];
}

export function buildWatchPayload({
  status,
  alertText,
  recentSignalIds,
  values,
}: CompanionSnapshot): WatchPayload {
  const hasAlertTile = Object.values(values).some(({ state }) => state === 'alert');
  return {
    isLive: status === 'live',
    // A red tile already names its alert. The text is for an alert without a tile, such as low voltage.
    alertText: hasAlertTile ? null : alertText,
    signalIds: recentSignalIds,
    primaryTile: values.oilTemp,
    tileRows: [
      [values.coolantTemp, values.oilPress],
      [values.boost, values.afr],
    ],
  };
}
