import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from './fonts';
import { useTheme } from './theme';

export const MAX_FONT_SCALE = 2;

const VARIANT_STYLES = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 32 },
  subtitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 22 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17 },
  row: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, letterSpacing: 0.9, textTransform: 'uppercase' },
  statistic: { fontFamily: FONT_FAMILIES.number, fontSize: 22, fontVariant: ['tabular-nums'] },
  tileValue: { fontFamily: FONT_FAMILIES.number, fontSize: 46, fontVariant: ['tabular-nums'] },
});

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
