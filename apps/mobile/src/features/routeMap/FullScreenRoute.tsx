import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { CoordinateList } from './CoordinateList';
import { RouteView, type RouteViewProps } from './RouteView';
import { SpeedLegend } from './SpeedLegend';

interface FullScreenRouteProps extends RouteViewProps {
  /** Undefined while the phone is offline. */
  onRetry: (() => void) | undefined;
  onClose: () => void;
}

export function FullScreenRoute({ onRetry, onClose, ...viewProps }: FullScreenRouteProps): ReactNode {
  const { route, isMapAvailable, onSelectSample } = viewProps;
  const isWideLayout = useIsWideLayout();
  const header = (
    <TitleHeader title="Route" actions={<IconButton icon={X} label="Close route" onPress={onClose} />} />
  );
  return (
    <Modal
      // iOS detaches the screen below an opaque modal, whose safe area insets then miss a rotation.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen header={header} isScrollable={false} isFullWidth>
          <View style={styles.content}>
            {!isMapAvailable && (
              <Notice
                icon={CloudOff}
                title={onRetry ? "The map didn't load" : 'The map needs a connection'}
                message="The route is drawn from your recording."
                action={onRetry && { label: 'Try again', onPress: onRetry }}
              />
            )}
            <View style={[styles.panes, isWideLayout && styles.widePanes]}>
              <Card style={styles.map}>
                <RouteView {...viewProps} canPanAndZoom />
                <SpeedLegend route={route} />
              </Card>
              {!isMapAvailable && <CoordinateList route={route} onSelectSample={onSelectSample} />}
            </View>
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: LAYOUT.gap, padding: LAYOUT.screenPadding, paddingTop: 0 },
  panes: { flex: 1, gap: LAYOUT.gap },
  widePanes: { flexDirection: 'row' },
  map: { flex: 1, padding: 0, overflow: 'hidden' },
});
