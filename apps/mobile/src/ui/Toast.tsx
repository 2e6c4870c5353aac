import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 3_000;

interface Toast {
  message: string;
  icon: LucideIcon;
}

export const SAVE_FAILED_MESSAGE = "Couldn't save. Free up storage and try again.";
export const SAVE_FAILED_TOAST: Toast = { message: SAVE_FAILED_MESSAGE, icon: CircleAlert };

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (showToast === null) throw new Error('useShowToast must be called below a ToastProvider');
  return showToast;
}

export function useIsToastVisible(): boolean {
  return use(ToastContext) !== null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast over the content that follows it, without moving that content. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = use(ToastContext);
  if (toast === null) return null;
  return (
    <View style={styles.anchor}>
      <View style={styles.toast}>
        <Icon icon={toast.icon} color="background" />
        <AppText variant="heading" color="background" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { zIndex: 1, marginHorizontal: LAYOUT.screenPadding, pointerEvents: 'none' },
  toast: {
    position: 'absolute',
    top: 6,
    maxWidth: '100%',
    minHeight: LAYOUT.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: 22,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
  message: { flexShrink: 1, fontSize: 16 },
}));
