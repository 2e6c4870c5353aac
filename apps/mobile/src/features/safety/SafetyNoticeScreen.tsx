import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../ui/AppLogo';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useSavePreferences } from '../preferences/usePreference';
import { SafetyPoints } from './SafetyPoints';

export function SafetyNoticeScreen(): ReactNode {
  const savePreferences = useSavePreferences();
  return (
    <Screen>
      <View style={styles.notice}>
        <AppLogo size={96} />
        <AppText role="heading" variant="title" style={styles.title}>
          Before you drive
        </AppText>
        <SafetyPoints />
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
  notice: { flexGrow: 1, gap: 22, paddingHorizontal: 10, paddingTop: 48, paddingBottom: 16 },
  title: { fontSize: 38 },
  button: { marginHorizontal: 10 },
});
