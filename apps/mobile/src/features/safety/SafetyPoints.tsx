import { formatChannelValueWithUnit } from '@engine-telemetry/core/telemetry/units';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { MAX_PARKED_SPEED_KMH } from '../parkedLock/parkedLock';
import { usePreference } from '../preferences/usePreference';

export function SafetyPoints(): ReactNode {
  const lockSpeedText = formatChannelValueWithUnit('speed', MAX_PARKED_SPEED_KMH, usePreference('units'));
  const points = [
    {
      icon: Gauge,
      title: 'Not a certified instrument',
      text: "Check readings against your ECU maker's software before you rely on them.",
    },
    {
      icon: Eye,
      title: 'Eyes on the road',
      text: `Set up while parked. Editing and settings lock above ${lockSpeedText}.`,
    },
    { icon: Info, title: 'An independent app', text: 'Not affiliated with the maker of your ECU.' },
  ];

  return (
    <View style={styles.list}>
      {points.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.point}>
          <Card style={styles.iconCard}>
            <Icon icon={icon} color="accent" size={22} />
          </Card>
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 24 },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  iconCard: { padding: 11, borderRadius: 12 },
  text: { flex: 1 },
});
