import { CHANNELS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import {
  formatChannelValue,
  getDisplayUnit,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  type UnitPreferences,
} from '@engine-telemetry/core/telemetry/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RadioRow } from '../../ui/RadioRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Statistic } from '../../ui/Statistic';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { usePreference, useSavePreferences } from '../preferences/usePreference';

export const UNIT_SYSTEMS = {
  metric: { label: 'Metric', description: '°C, km/h and km', defaultUnits: METRIC_UNITS },
  imperial: { label: 'Imperial', description: '°F, mph and miles', defaultUnits: IMPERIAL_UNITS },
};

const PRESSURE_UNITS: UnitPreferences['pressureUnit'][] = ['bar', 'psi', 'kPa'];

const EXAMPLE_VALUES: [ChannelKey, number][] = [
  ['oilTemp', 104],
  ['boost', 1.24],
  ['speed', 136],
];

export function UnitsScreen(): ReactNode {
  const units = usePreference('units');
  const savePreferences = useSavePreferences();

  /** The pressure unit follows the system unless the user has set it apart. */
  function selectUnitSystem(defaultUnits: UnitPreferences): void {
    const hasCustomPressureUnit =
      units.pressureUnit !== UNIT_SYSTEMS[units.unitSystem].defaultUnits.pressureUnit;
    savePreferences({
      units: hasCustomPressureUnit ? { ...units, unitSystem: defaultUnits.unitSystem } : defaultUnits,
    });
  }

  return (
    <Screen header={<BackHeader title="Units" />}>
      <ParkedOnly>
        <Section title="Temperature, speed and distance">
          <RowGroup>
            {Object.values(UNIT_SYSTEMS).map(({ label, description, defaultUnits }) => (
              <RadioRow
                key={label}
                label={label}
                description={description}
                isSelected={units.unitSystem === defaultUnits.unitSystem}
                onSelect={() => selectUnitSystem(defaultUnits)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Pressure">
          <RowGroup>
            {PRESSURE_UNITS.map((pressureUnit) => (
              <RadioRow
                key={pressureUnit}
                label={pressureUnit}
                isSelected={units.pressureUnit === pressureUnit}
                onSelect={() => savePreferences({ units: { ...units, pressureUnit } })}
              />
            ))}
          </RowGroup>
        </Section>
      </ParkedOnly>
      <Section title="Example">
        <Card style={styles.examples}>
          {EXAMPLE_VALUES.map(([key, value]) => (
            <Statistic
              key={key}
              label={CHANNELS[key].label}
              value={formatChannelValue(key, value, units)}
              unit={getDisplayUnit(key, units).label}
            />
          ))}
        </Card>
        <AppText variant="caption" color="textMuted">
          Exported files are always metric, so they open the same for everyone.
        </AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ examples: { flexDirection: 'row' } });
