import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsOnline } from '../sync/useIsOnline';
import { CoordinateExcerpt } from './CoordinateList';
import { FullScreenRoute } from './FullScreenRoute';
import { RouteView, type RouteViewProps } from './RouteView';

interface RouteCardProps extends Omit<RouteViewProps, 'isMapAvailable' | 'onLoadError'> {
  height?: number;
}

export function RouteCard({ height = 150, ...routeProps }: RouteCardProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const onLoadError = useCallback(() => setHasMapFailed(true), []);
  const openFullScreen = useCallback(() => setIsFullScreen(true), []);

  if (routeProps.route.length === 0) {
    return (
      <RowGroup>
        <ListRow icon={MapPinOff} label="No route recorded" />
      </RowGroup>
    );
  }

  const viewProps = { ...routeProps, isMapAvailable: isOnline && !hasMapFailed, onLoadError };
  return (
    <>
      <Card style={[styles.card, { height }]}>
        <RouteView {...viewProps} canPanAndZoom={false} />
        {viewProps.isMapAvailable ? (
          <Touchable aria-label="Enlarge route" onPress={openFullScreen} style={styles.enlargeButton}>
            <View style={styles.enlargeIcon}>
              <Icon icon={Maximize2} size={14} />
            </View>
          </Touchable>
        ) : (
          <CoordinateExcerpt route={routeProps.route} onPress={openFullScreen} />
        )}
      </Card>
      {isFullScreen && (
        <FullScreenRoute
          {...viewProps}
          onRetry={isOnline ? () => setHasMapFailed(false) : undefined}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  enlargeButton: { position: 'absolute', top: 0, right: 0, padding: 8 },
  enlargeIcon: { padding: 7, borderRadius: 14, backgroundColor: applyOpacity(colors.surfaceRaised, 0.92) },
}));
