import type { AlertChannelKey } from '../../alerts/alertEvent';
import { formatDecimal, formatInteger, roundToDecimals } from '../../format/numbers';
import { FAULT_NAMES } from '../../telemetry/faultFlags';
import {
  formatChannelValue,
  formatChannelValueWithUnit,
  getDisplayUnit,
  toDisplayDifference,
  type UnitPreferences,
} from '../../telemetry/units';
import type { ColorToken } from '../../theme/tokens';
import type { Highlight, HighlightKind, HighlightOfKind, PullHighlight } from './highlight';

export const HIGHLIGHT_COLOR_TOKENS: Record<HighlightKind, ColorToken> = {
  alert: 'danger',
  fault: 'warning',
  oilPressureDip: 'warning',
  fullThrottlePull: 'accent',
  dataGap: 'textMuted',
};

const NO_BREAK_SPACE = '\u00A0';

interface HighlightDescription {
  title: string;
  detail: string;
}

const ALERT_TITLES: Record<AlertChannelKey, string> = {
  oilTemp: 'Oil reached',
  coolantTemp: 'Coolant reached',
  oilPress: 'Oil pressure below',
  battery: 'Voltage below',
  lambda: 'Lean: lambda above',
  boost: 'Boost above',
};

/** "0.3 s", "42 s" or "3 min 5 s". */
function formatTimeSpan(durationMs: number): string {
  const seconds = roundToDecimals(durationMs / 1_000, durationMs < 10_000 ? 1 : 0);
  if (seconds < 60) return `${seconds} s`;
  const minutesText = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutesText : `${minutesText} ${seconds % 60} s`;
}

function describeAlert(alert: HighlightOfKind<'alert'>, units: UnitPreferences): HighlightDescription {
  const { channel, threshold, worstValue } = alert;
  const worstText = formatChannelValueWithUnit(channel, worstValue, units);
  const timeText = formatTimeSpan(alert.beyondThresholdMs);
  return {
    title: `${ALERT_TITLES[channel]} ${formatChannelValueWithUnit(channel, threshold, units)}`,
    detail:
      worstValue < threshold
        ? `Lowest ${worstText}, below the limit for ${timeText}`
        : `Peak ${worstText}, above the limit for ${timeText}`,
  };
}

function describeFault(fault: HighlightOfKind<'fault'>): HighlightDescription {
  const timeText = formatTimeSpan(fault.endMs - fault.startMs);
  const countText = fault.occurrenceCount > 1 ? `${formatInteger(fault.occurrenceCount)} times in` : 'For';
  const rpmText = fault.rpm === null ? '' : `, starting at ${formatInteger(fault.rpm)} rpm`;
  return { title: `ECU fault: ${FAULT_NAMES[fault.bitIndex]}`, detail: `${countText} ${timeText}${rpmText}` };
}

function describeOilPressureDip(
  dip: HighlightOfKind<'oilPressureDip'>,
  units: UnitPreferences,
): HighlightDescription {
  const pressureText = formatChannelValueWithUnit('oilPress', dip.minPressure, units);
  const medianText = formatChannelValue('oilPress', dip.medianPressure, units);
  return {
    title: 'Oil pressure dip',
    detail: `${pressureText} at ${formatInteger(dip.rpm)} rpm; usually ${medianText}`,
  };
}

function formatMixture({ leanestAfr, leanestLambda }: PullHighlight, units: UnitPreferences): string | null {
  if (leanestAfr !== null) return `AFR ${formatChannelValue('afr', leanestAfr, units)}`;
  return leanestLambda === null ? null : `lambda ${formatChannelValue('lambda', leanestLambda, units)}`;
}

function formatIatRise(iatRise: number, units: UnitPreferences): string {
  const riseText = formatDecimal(toDisplayDifference('iat', iatRise, units), 0);
  return ['intake', `+${riseText}`, getDisplayUnit('iat', units).label].join(NO_BREAK_SPACE);
}

function describePull(pull: PullHighlight, units: UnitPreferences): HighlightDescription {
  const parts = [
    `${formatInteger(pull.startRpm)} to ${formatInteger(pull.endRpm)} rpm`,
    pull.peakBoost === null ? null : formatChannelValueWithUnit('boost', pull.peakBoost, units),
    formatMixture(pull, units),
    pull.iatRise === null ? null : formatIatRise(pull.iatRise, units),
  ];
  return { title: 'Full-throttle pull', detail: parts.filter((part) => part !== null).join(' · ') };
}

/** Returns the user-facing text of `highlight` in the viewer's `units`. */
export function describeHighlight(highlight: Highlight, units: UnitPreferences): HighlightDescription {
  switch (highlight.kind) {
    case 'alert':
      return describeAlert(highlight, units);
    case 'fault':
      return describeFault(highlight);
    case 'oilPressureDip':
      return describeOilPressureDip(highlight, units);
    case 'fullThrottlePull':
      return describePull(highlight, units);
    case 'dataGap':
      return {
        title: `No data for ${formatTimeSpan(highlight.endMs - highlight.startMs)}`,
        detail: 'Connection lost or ignition off',
      };
  }
}
