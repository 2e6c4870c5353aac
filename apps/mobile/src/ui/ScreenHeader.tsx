import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

export const HEADER_HEIGHT = 56;

interface HeaderProps {
  title: string;
  /** Buttons at the right edge. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TitleHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.titleHeader]}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.titles}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, actions }: HeaderProps & { subtitle?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.backTitle}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  titleHeader: { paddingLeft: LAYOUT.screenPadding },
  titles: { flex: 1, marginRight: 10 },
  backTitle: { fontSize: 18 },
});
