import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { RadioRow } from '../../ui/RadioRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { usePreference, useSavePreferences } from '../preferences/usePreference';

export const APPEARANCE_OPTIONS = [
  { value: 'dark', icon: Moon, label: 'Dark', description: 'No glare at night' },
  { value: 'light', icon: Sun, label: 'Light', description: 'Easier to read in sunlight' },
  { value: 'system', icon: SunMoon, label: 'Automatic', description: "Follows your phone's setting" },
] as const;

export function AppearanceScreen(): ReactNode {
  const appearance = usePreference('appearance');
  const savePreferences = useSavePreferences();
  return (
    <Screen header={<BackHeader title="Appearance" />}>
      <ParkedOnly>
        <RowGroup>
          {APPEARANCE_OPTIONS.map(({ value, ...rowProps }) => (
            <RadioRow
              key={value}
              {...rowProps}
              isSelected={value === appearance}
              onSelect={() => savePreferences({ appearance: value })}
            />
          ))}
        </RowGroup>
      </ParkedOnly>
    </Screen>
  );
}
