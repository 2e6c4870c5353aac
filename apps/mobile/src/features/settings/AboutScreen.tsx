import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../ui/AppLogo';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { SafetyPoints } from '../safety/SafetyPoints';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="About" />}>
      <View style={styles.identity}>
        <AppLogo size={96} />
        <AppText variant="subtitle">Engine Telemetry</AppText>
        <AppText color="textSecondary">Version {Constants.expoConfig?.version}</AppText>
      </View>
      <SafetyPoints />
      <AppText variant="caption" color="textMuted" style={styles.legalText}>
        This app only listens to your ECU and never changes it. It is an independent product: ECUMaster has
        not made, checked or endorsed it, and the names ECUMaster and EMU Black are used only to say what it
        works with.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 16, paddingBottom: 24 },
  legalText: { paddingTop: 20 },
});
