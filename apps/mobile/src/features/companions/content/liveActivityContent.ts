import { NO_VALUE_TEXT } from '@engine-telemetry/core/telemetry/units';

import type { CompanionSnapshot, CompanionValue } from '../../../services/companionDisplay';
import { COLORS, selectKeyValues, styleValue, type StyledValue } from './styledValue';

/** One small region of the Dynamic Island. `symbolName` is an SF Symbol of iOS 16 or earlier. */
export interface IslandBadge {
  symbolName?:
    | 'oilcan.fill'
    | 'thermometer.medium'
    | 'exclamationmark.triangle.fill'
    | 'antenna.radiowaves.left.and.right.slash';
  text?: string;
  color: string;
  accessibilityText: string;
}

export interface LiveActivityVariant {
  title: string;
  isAlert: boolean;
  headerColor: string;
  statusText: string;
  statusColor: string;
  /** When set, a running timer replaces `statusText`. */
  recordingStartedAt?: number;
  values: StyledValue[];
  /** When set, the small layout shows the alert or the status above these values, instead of `values`. */
  messageValues?: StyledValue[];
  leadingBadge: IslandBadge;
  trailingBadge: IslandBadge;
  minimalBadge: IslandBadge;
}

/** ActivityKit drops an update whose content exceeds 4 KB. */
export interface LiveActivityContent {
  backgroundColor: string;
  textColor: string;
  current: LiveActivityVariant;
  /** The system switches to it when the stale date passes, without running the app. */
  stale: LiveActivityVariant;
}

function createTemperatureBadge(value: CompanionValue): IslandBadge {
  const { textColor, accessibilityText } = styleValue(value);
  const hasReading = value.state !== 'absent' && value.state !== 'sensorFault';
  return { text: hasReading ? `${value.text}°` : NO_VALUE_TEXT, color: textColor, accessibilityText };
}

function createLiveVariant({ title, values, recordingStartedAt }: CompanionSnapshot): LiveActivityVariant {
  return {
    title,
    isAlert: false,
    headerColor: COLORS.transparent,
    statusText: 'Live',
    statusColor: COLORS.success,
    ...(recordingStartedAt !== null && { recordingStartedAt, statusColor: COLORS.danger }),
    values: selectKeyValues(values).map(styleValue),
    leadingBadge: { ...createTemperatureBadge(values.oilTemp), symbolName: 'oilcan.fill' },
    trailingBadge: { ...createTemperatureBadge(values.coolantTemp), symbolName: 'thermometer.medium' },
    minimalBadge: createTemperatureBadge(values.oilTemp),
  };
}

function createAlertVariant(snapshot: CompanionSnapshot, alertText: string): LiveActivityVariant {
  const values = Object.values(snapshot.values);
  const alertValues = values.filter(({ state }) => state === 'alert');
  const otherValues = values.filter(({ state }) => state !== 'alert');
  const [alertValue] = alertValues;
  const badge = { color: COLORS.danger, accessibilityText: alertText };
  const iconBadge: IslandBadge = { ...badge, symbolName: 'exclamationmark.triangle.fill' };
  return {
    ...createLiveVariant(snapshot),
    title: alertText,
    isAlert: true,
    messageValues: [...alertValues, ...otherValues].slice(0, 2).map(styleValue),
    headerColor: COLORS.dangerFill,
    leadingBadge: iconBadge,
    trailingBadge: { ...badge, text: alertValue ? `${alertValue.text} ${alertValue.unit}` : 'Alert' },
    minimalBadge: iconBadge,
  };
}

function createEmptyVariant(
  { title, values }: CompanionSnapshot,
  statusText: string,
  statusColor: string,
): LiveActivityVariant {
  const badge = { color: statusColor, accessibilityText: statusText };
  const iconBadge: IslandBadge = { ...badge, symbolName: 'antenna.radiowaves.left.and.right.slash' };
  return {
    title,
    isAlert: false,
    headerColor: COLORS.transparent,
    statusText,
    statusColor,
    values: selectKeyValues(values).map((value) =>
      styleValue({ ...value, text: NO_VALUE_TEXT, state: 'absent' }),
    ),
    messageValues: [],
    leadingBadge: iconBadge,
    trailingBadge: { ...badge, text: 'No data' },
    minimalBadge: iconBadge,
  };
}

function createCurrentVariant(snapshot: CompanionSnapshot): LiveActivityVariant {
  if (snapshot.status !== 'live') return createEmptyVariant(snapshot, 'Lost · reconnecting', COLORS.warning);
  return snapshot.alertText === null
    ? createLiveVariant(snapshot)
    : createAlertVariant(snapshot, snapshot.alertText);
}

export function buildLiveActivityContent(snapshot: CompanionSnapshot): LiveActivityContent {
  return {
    backgroundColor: COLORS.background,
    textColor: COLORS.text,
    current: createCurrentVariant(snapshot),
    stale: createEmptyVariant(snapshot, 'No data · open the app', COLORS.textMuted),
  };
}
