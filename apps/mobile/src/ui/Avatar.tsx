import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';

export function Avatar({ email }: { email: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="heading" color="accent" allowFontScaling={false}>
        {email.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 42,
    height: 42,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
