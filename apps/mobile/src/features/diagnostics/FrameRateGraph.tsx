import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

const GRAPH_HEIGHT = 56;
const LINE_WIDTH = 1.5;

export function FrameRateGraph({ frameRates }: { frameRates: number[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxFrameRate = Math.max(...frameRates);
  const color = maxFrameRate > 0 ? colors.accent : colors.border;
  const baselineY = GRAPH_HEIGHT - LINE_WIDTH;
  const xScale = width / (frameRates.length - 1);
  const yScale = (baselineY - LINE_WIDTH) / Math.max(maxFrameRate, 1);
  const points = frameRates.map((rate, index) => `${index * xScale},${baselineY - rate * yScale}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Frames per second in the last minute: lowest ${Math.min(...frameRates)}, highest ${maxFrameRate}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={GRAPH_HEIGHT}>
        <Polygon points={`0,${baselineY} ${points} ${width},${baselineY}`} fill={color} fillOpacity={0.1} />
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
