import type { ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '../../../ui/fonts';
import { usePreference } from '../../preferences/usePreference';
import { getDialPoint, getRadialPath } from './dialGeometry';
import { getDialTicks } from './gaugeScale';

const TICK_OUTER_RADIUS = 62.5;
const LABEL_FONT_SIZE = 9.5;

interface DialScaleProps {
  channelKey: ChannelKey;
  color: string;
}

export const DialScale = memo(function DialScale({ channelKey, color }: DialScaleProps): ReactNode {
  const ticks = getDialTicks(channelKey, usePreference('units'));
  const tickPath = ticks
    .map(({ fraction, label }) => getRadialPath(fraction, label === null ? 60 : 58, TICK_OUTER_RADIUS))
    .join('');
  return (
    <G opacity={0.85}>
      <Path d={tickPath} stroke={color} strokeWidth={1} />
      {ticks.map(({ fraction, label }) => {
        if (label === null) return null;
        const { x, y } = getDialPoint(fraction, 52 - label.length);
        return (
          <Text
            key={label}
            x={x}
            y={y + LABEL_FONT_SIZE / 3}
            fill={color}
            fontFamily={FONT_FAMILIES.regular}
            fontSize={LABEL_FONT_SIZE}
            textAnchor="middle"
          >
            {label}
          </Text>
        );
      })}
    </G>
  );
});
