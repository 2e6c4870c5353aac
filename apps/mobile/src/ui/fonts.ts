import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

export const FONT_FAMILIES = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semibold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  number: 'BarlowSemiCondensed-SemiBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Barlow_400Regular,
  [FONT_FAMILIES.medium]: Barlow_500Medium,
  [FONT_FAMILIES.semibold]: Barlow_600SemiBold,
  [FONT_FAMILIES.bold]: Barlow_700Bold,
  [FONT_FAMILIES.number]: BarlowSemiCondensed_600SemiBold,
};
