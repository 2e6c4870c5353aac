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
  otherAlertText,
  recentSignalIds,
  values,
}: CompanionSnapshot): WatchPayload {
  return {
    isLive: status === 'live',
    // A red tile already names its own alert.
    alertText: otherAlertText,
    signalIds: recentSignalIds,
    primaryTile: values.oilTemp,
    tileRows: [
      [values.coolantTemp, values.oilPress],
      [values.boost, values.afr],
    ],
  };
}
