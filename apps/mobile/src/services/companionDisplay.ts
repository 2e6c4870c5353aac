import type { Subscribe } from './eventChannel';

export const COMPANION_CHANNEL_KEYS = ['oilTemp', 'coolantTemp', 'oilPress', 'boost', 'afr', 'rpm'] as const;

export type CompanionChannelKey = (typeof COMPANION_CHANNEL_KEYS)[number];

/** One channel, formatted in the user's units. */
export interface CompanionValue {
  label: string;
  text: string;
  /** Empty when `label` already names the unit. */
  unit: string;
  state: 'normal' | 'warning' | 'alert' | 'sensorFault' | 'absent';
}

export type CompanionValues = Record<CompanionChannelKey, CompanionValue>;

export interface CompanionSnapshot {
  capturedAt: number;
  /** `lost`: no frames, but they are expected back. `away`: none for a long time, or no remembered interface. */
  status: 'live' | 'lost' | 'away';
  /** The vehicle's name, or the app's. */
  title: string;
  /** Every value is `absent` unless `status` is `live`. */
  values: CompanionValues;
  /** User-facing: the newest active alert with the count of the others, such as "Oil too hot +1". */
  alertText: string | null;
  /** Like `alertText`, for the alerts whose channels are not in `values`, such as "Low voltage". */
  otherAlertText: string | null;
  /** The ids of the alert signals of the last few seconds. Each id stands for one haptic. */
  recentSignalIds: string[];
  recordingStartedAt: number | null;
  /** The last values that the car sent, kept across restarts. Null until the first connection. */
  lastConnection: { readAt: number; isOngoing: boolean; values: CompanionValues } | null;
}

export type CompanionDisplayKind = 'watch' | 'liveActivity' | 'ongoingNotification' | 'widget';

/** A surface outside the app's own screens. `kind` selects the rate at which it receives snapshots. */
export interface CompanionDisplay {
  kind: CompanionDisplayKind;
  showSnapshot: (snapshot: CompanionSnapshot) => Promise<void>;
  /** Emits when the display asks for a snapshot, which can wake a suspended app. */
  subscribeToRequests?: Subscribe<void>;
}
