import { CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles } from '../../../ui/theme';
import { DIAL_COUNT } from '../tileLayout';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface TileEditorRowProps {
  channelKey: ChannelKey;
  index: number;
  canRemove: boolean;
  onRemove: () => void;
  onMove: (targetIndex: number) => void;
}

export function TileEditorRow({
  channelKey,
  index,
  canRemove,
  onRemove,
  onMove,
}: TileEditorRowProps): ReactNode {
  const styles = useStyles();
  const { label } = CHANNELS[channelKey];
  return (
    <View style={styles.row}>
      {index > 0 && <View style={styles.separator} />}
      <IconButton
        icon={CircleMinus}
        label={`Remove ${label}`}
        color="textSecondary"
        disabled={!canRemove}
        onPress={onRemove}
      />
      <AppText variant="row" style={styles.label}>
        {label}
      </AppText>
      {index < DIAL_COUNT && <AppText color="textSecondary">Dial</AppText>}
      <Sortable.Handle>
        <View
          accessible
          aria-label={`Reorder ${label}, position ${index + 1}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={(event) =>
            onMove(event.nativeEvent.actionName === 'moveUp' ? Math.max(0, index - 1) : index + 1)
          }
          style={styles.handle}
        >
          <Icon icon={GripHorizontal} color="textMuted" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: LAYOUT.cardRadius,
    backgroundColor: colors.surface,
  },
  separator: {
    position: 'absolute',
    top: 0,
    left: LAYOUT.cardPadding,
    right: LAYOUT.cardPadding,
    height: 1,
    opacity: 0.6,
    backgroundColor: colors.border,
  },
  label: { flex: 1 },
  handle: { width: LAYOUT.minTouchSize, height: 48, alignItems: 'center', justifyContent: 'center' },
}));
