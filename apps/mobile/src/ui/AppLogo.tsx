import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { createLogoSvg } from './logoSvg';
import { useTheme } from './theme';

export function AppLogo({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={createLogoSvg(useTheme().colors)} width={size} height={size * 0.8} />;
}
