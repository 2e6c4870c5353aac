import { applyOpacity, type ColorToken, type ThemeColors } from '@engine-telemetry/core/theme/tokens';

import type { TileContent } from './tileContent';

export interface TileColors {
  valueToken: ColorToken;
  labelToken: ColorToken;
  background: string;
  outline: string;
  litSegment: string;
  unlitSegment: string;
  threshold: string;
}

export function getTileColors({ state, valueFraction }: TileContent, colors: ThemeColors): TileColors {
  const normalColors: TileColors = {
    valueToken: valueFraction === null ? 'textMuted' : 'text',
    labelToken: 'textSecondary',
    background: colors.surface,
    outline: colors.surface,
    litSegment: colors.accent,
    unlitSegment: colors.border,
    threshold: colors.danger,
  };
  switch (state) {
    case 'normal':
      return normalColors;
    case 'warning':
    case 'sensorFault':
      return { ...normalColors, valueToken: 'warning', outline: colors.warning, litSegment: colors.warning };
    case 'alert':
      return {
        valueToken: 'onDangerFill',
        labelToken: 'onDangerFill',
        background: colors.dangerFill,
        outline: colors.dangerFill,
        litSegment: colors.onDangerFill,
        unlitSegment: applyOpacity(colors.onDangerFill, 0.3),
        threshold: colors.onDangerFill,
      };
  }
}
