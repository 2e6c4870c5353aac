import type { ChannelKey } from '../telemetry/channels';

export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#0A0C0F',
  surface: '#14171C',
  surfaceRaised: '#1E232B',
  border: '#2A303A',
  text: '#F4F6F8',
  textSecondary: '#A9B2BF',
  textMuted: '#858F9E',
  accent: '#38D6F5',
  success: '#3DDC84',
  warning: '#FFB020',
  danger: '#FF5449',
  dangerFill: '#C4170C',
  onDangerFill: '#FFFFFF',
  record: '#F0352B',
  backdrop: '#000000B3',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  background: '#EEF1F4',
  surface: '#FFFFFF',
  surfaceRaised: '#E4E8ED',
  border: '#D0D6DE',
  text: '#0B0E12',
  textSecondary: '#414A57',
  textMuted: '#5B6573',
  accent: '#00708A',
  success: '#0B7A3E',
  warning: '#955A00',
  danger: '#C4170C',
  dangerFill: '#C4170C',
  onDangerFill: '#FFFFFF',
  record: '#F0352B',
  backdrop: '#0B0E1273',
};

const DARK_CHANNEL_COLORS: Record<ChannelKey, string> = {
  oilTemp: '#FF9F5A',
  oilPress: '#F2D65C',
  coolantTemp: '#6AA9FF',
  boost: '#38D6F5',
  afr: '#B69CFF',
  rpm: '#E8ECF1',
  speed: '#5FE3A1',
  iat: '#FF8FB8',
  battery: '#B5E06A',
  tps: '#9AA7B8',
  manifoldPressure: '#7CC8E8',
  lambda: '#D29BF5',
  lambdaTarget: '#A5AEF5',
  ignitionAngle: '#4FD8C8',
  knockLevel: '#F59BD8',
  injectorDuty: '#8FD694',
  fuelPressure: '#D9C58A',
  egt: '#F5A88F',
  gear: '#C2CAD6',
  ethanolContent: '#CBD67A',
};

const LIGHT_CHANNEL_COLORS: Record<ChannelKey, string> = {
  oilTemp: '#A84700',
  oilPress: '#7A6400',
  coolantTemp: '#1560C9',
  boost: '#00708A',
  afr: '#6B45D6',
  rpm: '#2B3440',
  speed: '#0F7443',
  iat: '#BA2360',
  battery: '#4C6E10',
  tps: '#566479',
  manifoldPressure: '#186A8E',
  lambda: '#8E35C4',
  lambdaTarget: '#4856C9',
  ignitionAngle: '#0E7065',
  knockLevel: '#AD2883',
  injectorDuty: '#2A7230',
  fuelPressure: '#776226',
  egt: '#AD431F',
  gear: '#515E73',
  ethanolContent: '#61691B',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  channelColors: Record<ChannelKey, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: DARK_COLORS, channelColors: DARK_CHANNEL_COLORS },
  light: { colorScheme: 'light', colors: LIGHT_COLORS, channelColors: LIGHT_CHANNEL_COLORS },
};

/** Sizes in density-independent pixels. */
export const LAYOUT = {
  cardRadius: 16,
  controlRadius: 12,
  cardPadding: 14,
  screenPadding: 14,
  gap: 8,
  minTouchSize: 44,
  maxContentWidth: 640,
} as const;

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return color + alphaHex.padStart(2, '0');
}
