import { getDisplayUnit, IMPERIAL_UNITS, METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';
import { SlidersHorizontal } from 'lucide-react';
import type { ReactNode } from 'react';

import { MenuLabel } from '../ui/MenuLabel';
import { Popover } from '../ui/Popover';
import { SegmentedControl } from '../ui/SegmentedControl';
import { usePreferences } from './usePreferences';

const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const PRESSURE_UNIT_OPTIONS = [
  { value: 'bar', label: 'bar' },
  { value: 'psi', label: 'psi' },
  { value: 'kPa', label: 'kPa' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Automatic' },
] as const;

export function PreferencesMenu(): ReactNode {
  const { appearance, units } = usePreferences();
  const unitSummary = `${getDisplayUnit('oilTemp', units).label} · ${units.pressureUnit}`;

  return (
    <Popover
      variant="plain"
      icon={SlidersHorizontal}
      label={<MenuLabel name="Units and appearance" value={unitSummary} />}
    >
      <SegmentedControl
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        value={units.unitSystem}
        onChange={(unitSystem) =>
          usePreferences.setState({ units: unitSystem === 'metric' ? METRIC_UNITS : IMPERIAL_UNITS })
        }
      />
      <SegmentedControl
        label="Pressure"
        options={PRESSURE_UNIT_OPTIONS}
        value={units.pressureUnit}
        onChange={(pressureUnit) => usePreferences.setState({ units: { ...units, pressureUnit } })}
      />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => usePreferences.setState({ appearance: value })}
      />
    </Popover>
  );
}
