import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Card } from '../../ui/Card';
import { useTheme } from '../../ui/theme';

/** An RPM trace through three gears. */
const TRACE_PATH = 'M8 60Q38 37 82 22L105 60Q128 43 157 31L173 58Q190 45 208 36';

export function EmptyHistoryIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card aria-hidden>
      <Svg width={216} height={86}>
        <Path d={`${TRACE_PATH}V78H8Z`} fill={colors.accent} fillOpacity={0.1} />
        <Path d={TRACE_PATH} fill="none" stroke={colors.accent} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </Card>
  );
}
