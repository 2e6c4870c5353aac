import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface SwipeToDeleteProps {
  item: { id: string; name: string };
  onDelete: () => void;
  /** `isSwiped` holds from the start of a drag until the row has closed, so that a release is not taken for a tap. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ item, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList reuses this view for another item, which must not appear swiped open.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [item.id]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.container}
      renderRightActions={() => (
        <Touchable aria-label={`Delete ${item.name}`} hasHaptics onPress={handleDelete} style={styles.action}>
          <Icon icon={Trash} color="onDangerFill" />
          <AppText variant="captionStrong" color="onDangerFill">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, borderRadius: LAYOUT.cardRadius },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginLeft: LAYOUT.gap,
    borderRadius: LAYOUT.cardRadius,
    backgroundColor: colors.dangerFill,
  },
}));
