import { THEMES } from '@engine-telemetry/core/theme/tokens';

import type { CompanionValue, CompanionValues } from '../../../services/companionDisplay';

/** Companion displays are dark in both appearances, like an instrument cluster. */
export const COLORS = { ...THEMES.dark.colors, transparent: '#00000000' };

export const DASHBOARD_URL = 'enginetelemetry:///';

/** A value with everything resolved that a layout needs, because an iOS layout can import nothing. */
export interface StyledValue extends Omit<CompanionValue, 'state'> {
  accessibilityText: string;
  textColor: string;
  labelColor: string;
  backgroundColor: string;
  hasWarningIcon: boolean;
}

const NORMAL_STYLE = {
  textColor: COLORS.text,
  labelColor: COLORS.textSecondary,
  backgroundColor: COLORS.transparent,
  hasWarningIcon: false,
};

const WARNING_STYLE = {
  ...NORMAL_STYLE,
  textColor: COLORS.warning,
  labelColor: COLORS.warning,
  hasWarningIcon: true,
};

const STYLES: Record<CompanionValue['state'], typeof NORMAL_STYLE> = {
  normal: NORMAL_STYLE,
  absent: { ...NORMAL_STYLE, textColor: COLORS.textMuted, labelColor: COLORS.textMuted },
  warning: WARNING_STYLE,
  sensorFault: WARNING_STYLE,
  alert: {
    textColor: COLORS.onDangerFill,
    labelColor: COLORS.onDangerFill,
    backgroundColor: COLORS.dangerFill,
    hasWarningIcon: true,
  },
};

/** Returns the four values of the Live Activity, the ongoing notification and the wide widgets. */
export function selectKeyValues({ oilTemp, coolantTemp, boost, rpm }: CompanionValues): CompanionValue[] {
  return [oilTemp, coolantTemp, boost, rpm];
}

/** "Oil temp 96 °C" */
export function describeValue({ label, text, unit }: CompanionValue): string {
  return `${label} ${text} ${unit}`.trim();
}

function getAccessibilityText(value: CompanionValue): string {
  if (value.state === 'absent') return `${value.label}, no reading`;
  if (value.state === 'sensorFault') return `${value.label}, sensor fault`;
  return value.state === 'normal' ? describeValue(value) : `${describeValue(value)}, ${value.state}`;
}

export function styleValue(value: CompanionValue): StyledValue {
  return {
    label: value.label.toUpperCase(),
    text: value.text,
    unit: value.unit,
    accessibilityText: getAccessibilityText(value),
    ...STYLES[value.state],
  };
}
