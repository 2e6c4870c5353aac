import { clampValue } from '@engine-telemetry/core/format/numbers';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '../../ui/ScreenHeader';

const MIN_SPLIT_WIDTH = 600;
const SIDE_PANE_FRACTION = 0.4;
const MIN_SIDE_PANE_WIDTH = 310;
const MAX_SIDE_PANE_WIDTH = 400;

/** Widths exclude the screen's padding. */
export interface PaneLayout {
  /** True when the chart has its own pane, beside the other content. */
  isSplit: boolean;
  /** The width inside the chart's card. */
  plotWidth: number;
  contentWidth: number;
  /** The height below the header. */
  visibleHeight: number;
}

/** Derives sizes from the window instead of measuring views, so that the first frame already has its chart. */
export function usePaneLayout(): PaneLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right - 2 * LAYOUT.screenPadding;
  const isSplit = window.width > window.height && width >= MIN_SPLIT_WIDTH;
  const sidePaneWidth = clampValue(
    Math.round(width * SIDE_PANE_FRACTION),
    MIN_SIDE_PANE_WIDTH,
    MAX_SIDE_PANE_WIDTH,
  );
  const chartCardWidth = isSplit ? width - sidePaneWidth - LAYOUT.gap : width;
  return {
    isSplit,
    plotWidth: Math.floor(chartCardWidth - 2 * LAYOUT.cardPadding),
    contentWidth: isSplit ? sidePaneWidth : width,
    visibleHeight: Math.floor(window.height - insets.top - insets.bottom - HEADER_HEIGHT),
  };
}
