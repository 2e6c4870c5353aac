import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Car from 'lucide-react-native/icons/car';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { FONT_FAMILIES } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { usePreference } from '../preferences/usePreference';

const TABS = [
  { name: 'index', title: 'Dashboard', TabIcon: Gauge },
  { name: 'history', title: 'History', TabIcon: ChartLine },
  { name: 'vehicles', title: 'Vehicles', TabIcon: Car },
  { name: 'settings', title: 'Settings', TabIcon: Settings },
];

export function TabLayout(): ReactNode {
  const { colors } = useTheme();
  const hasCompletedSetup = usePreference('hasCompletedSetup');
  if (!hasCompletedSetup) return <Redirect href="/connect" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. Labels scale by default only on Android, where large text would be clipped.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 14,
        },
      }}
    >
      {TABS.map(({ name, title, TabIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIconStyle: { height: 24 },
            tabBarIcon: ({ focused }) => (
              <TabIcon color={focused ? colors.text : colors.textMuted} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
