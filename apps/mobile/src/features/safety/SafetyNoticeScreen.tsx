import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../ui/AppLogo';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { useSavePreferences } from '../preferences/usePreference';
import { SafetyPoints } from './SafetyPoints';

export function SafetyNoticeScreen(): ReactNode {
  const savePreferences = useSavePreferences();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <Screen isFullWidth={isLandscapePhone}>
      <View style={[styles.notice, isLandscapePhone && styles.landscapeNotice]}>
        <View style={styles.heading}>
          <AppLogo size={96} />
          <AppText role="heading" variant="title" style={!isLandscapePhone && styles.largeTitle}>
            Before you drive
          </AppText>
        </View>
        <View style={isLandscapePhone && styles.landscapePoints}>
          <SafetyPoints />
        </View>
      </View>
      <Button
        label="I understand"
        onPress={() => savePreferences({ safetyAcknowledged: true })}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', gap: 22, paddingHorizontal: 10, paddingVertical: 16 },
  landscapeNotice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  landscapePoints: { width: '60%' },
  heading: { flexShrink: 1, gap: 22 },
  largeTitle: { fontSize: 38 },
  button: { marginHorizontal: 10 },
});
