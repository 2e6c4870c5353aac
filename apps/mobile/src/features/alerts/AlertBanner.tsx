import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { DisabledContext } from '../../ui/DisabledContext';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAlertBannerTitles } from './useAlertBannerTitles';

/** Shows the newest active alert. A tap silences the alarm, also while the car moves. */
export function AlertBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { alarm } = useRuntime();
  const [title, ...otherTitles] = useAlertBannerTitles();
  const isSounding = useStore(alarm.store, (state) => state.causes.length > 0);
  if (title === undefined) return null;

  const detail = isSounding ? 'Tap to silence' : otherTitles.join(' · ');
  return (
    <DisabledContext value={false}>
      <Touchable hasHaptics onPress={alarm.silenceAlarm} style={[styles.banner, style ?? styles.margins]}>
        <Icon icon={OctagonAlert} color="onDangerFill" />
        <View style={styles.text}>
          <AppText
            variant="heading"
            color="onDangerFill"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </AppText>
          {detail !== '' && (
            <AppText
              variant="caption"
              color="onDangerFill"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.detail}
            >
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
    </DisabledContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: LAYOUT.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: LAYOUT.controlRadius,
    backgroundColor: colors.dangerFill,
  },
  margins: { marginHorizontal: LAYOUT.screenPadding, marginTop: 6 },
  text: { flex: 1 },
  title: { fontSize: 16 },
  detail: { fontSize: 12, lineHeight: 14 },
}));
