import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PaneLayout } from './usePaneLayout';

interface PanesProps {
  layout: PaneLayout;
  beforeChart?: ReactNode;
  chart: ReactNode;
  afterChart: ReactNode;
  contentScrollRef?: Ref<ScrollView>;
}

/** Scrolls a chart with the content around it, or beside that content in a split layout. */
export function Panes({ layout, beforeChart, chart, afterChart, contentScrollRef }: PanesProps): ReactNode {
  return (
    <View style={styles.panes}>
      {layout.isSplit && (
        <View
          style={{ width: layout.plotWidth + 2 * LAYOUT.cardPadding + LAYOUT.screenPadding + LAYOUT.gap }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, styles.chartPaneContent]}
          >
            {chart}
          </ScrollView>
        </View>
      )}
      <ScrollView
        ref={contentScrollRef}
        style={styles.contentPane}
        contentContainerStyle={[styles.content, layout.isSplit && styles.sidePaneContent]}
      >
        {beforeChart}
        {!layout.isSplit && chart}
        {afterChart}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  contentPane: { flex: 1 },
  content: { gap: LAYOUT.gap, padding: LAYOUT.screenPadding, paddingTop: 0 },
  chartPaneContent: { paddingRight: LAYOUT.gap },
  sidePaneContent: { paddingLeft: 0 },
});
