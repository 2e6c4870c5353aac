import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { use, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './AppText';
import { BannerContext } from './BannerContext';
import { OnSurfaceContext } from './Card';
import { createThemedStyles } from './theme';
import { ToastOutlet } from './Toast';

const ENTRY_OFFSET = 60;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  message?: string;
  /** Called for a tap on the backdrop, a downward drag of the title and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Mount one at a time, and none during a screen transition:
 * iOS can refuse to present it, and the screen then stops responding.
 */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = use(BannerContext);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => offsetY.set(withTiming(0, { duration: 180 }))}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.backdrop, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Pressable role="button" aria-label="Close" onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
          <View style={styles.messages}>
            {banner}
            <ToastOutlet />
          </View>
          <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText role="heading" variant="subtitle" numberOfLines={3}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 18 }]}
            >
              {message !== undefined && (
                <AppText color="textSecondary" style={styles.message}>
                  {message}
                </AppText>
              )}
              <OnSurfaceContext value>{children}</OnSurfaceContext>
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  messages: { zIndex: 1, minHeight: 16 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: LAYOUT.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: 18, paddingBottom: 6 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    marginBottom: 14,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { gap: 12, paddingHorizontal: 18, paddingTop: 8 },
  message: { marginTop: -8, marginBottom: 4 },
}));
