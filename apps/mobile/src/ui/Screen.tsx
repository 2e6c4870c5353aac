import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BannerContext } from './BannerContext';
import { createThemedStyles } from './theme';
import { ToastOutlet } from './Toast';

/** Keeps a focused field's error message and the control after it above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. The keyboard covers it, so a form's button belongs in `children`. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves or fill the screen; they then get no padding. */
  isScrollable?: boolean;
  /** Lifts the limit on the content's width on a tablet and in landscape. */
  isFullWidth?: boolean;
  /** False when `header` shows the banner itself. */
  hasBanner?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, banner, toast, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  hasBanner = true,
  refreshControl,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = use(BannerContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const widthStyle = !isFullWidth && styles.limitedWidth;

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.header}>
        {hasBanner && banner}
        <ToastOutlet />
        {isFullWidth ? header : <View style={styles.limitedWidth}>{header}</View>}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, widthStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, widthStyle]}>{children}</View>
      )}
      {footer !== undefined && <View style={[styles.footer, widthStyle]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1 },
  limitedWidth: { width: '100%', maxWidth: LAYOUT.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: LAYOUT.gap, padding: LAYOUT.screenPadding, paddingTop: 2 },
  fixedContent: { flex: 1 },
  footer: { gap: LAYOUT.gap, padding: LAYOUT.screenPadding, paddingTop: LAYOUT.gap },
}));
