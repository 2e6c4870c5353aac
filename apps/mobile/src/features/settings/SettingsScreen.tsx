import { formatChannelValueWithUnit } from '@engine-telemetry/core/telemetry/units';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { Columns } from '../../ui/Columns';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { TitleHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { AccountRow } from '../account/AccountRow';
import { useConnectionState } from '../connection/useConnectionState';
import { MonitoringRow } from '../monitoring/MonitoringRow';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { usePreference } from '../preferences/usePreference';
import { AutomaticRecordingRow, RecordRouteRow } from '../recording/controls/RecordingSettingRows';
import { StorageRow } from '../storage/StorageRow';
import { APPEARANCE_OPTIONS } from './AppearanceScreen';
import { UNIT_SYSTEMS } from './UnitsScreen';

function LinkRow({ href, ...rowProps }: ListRowProps & { href: string }): ReactNode {
  return <ListRow hasChevron onPress={() => router.navigate(href)} {...rowProps} />;
}

export function SettingsScreen(): ReactNode {
  const units = usePreference('units');
  const appearance = usePreference('appearance');
  const { rules } = usePreference('alertSettings');
  const interfaceName = useConnectionState((state) => state.rememberedInterface?.displayName ?? 'None');

  function formatThreshold(channelKey: 'oilTemp' | 'coolantTemp'): string {
    const { isEnabled, threshold } = rules[channelKey];
    return isEnabled ? formatChannelValueWithUnit(channelKey, threshold, units) : 'Off';
  }

  return (
    <Screen header={<TitleHeader title="Settings" />} isFullWidth>
      <ParkedOnly>
        <AccountRow />
        <Columns>
          <>
            <Section title="Driving">
              <RowGroup>
                <LinkRow
                  href="/settings/alerts"
                  icon={Bell}
                  label="Alerts"
                  value={`${formatThreshold('oilTemp')} · ${formatThreshold('coolantTemp')}`}
                />
                <AutomaticRecordingRow />
                <RecordRouteRow />
              </RowGroup>
            </Section>
            <Section title="Display">
              <RowGroup>
                <LinkRow href="/tiles" icon={LayoutGrid} label="Dashboard tiles" />
                <LinkRow
                  href="/settings/units"
                  icon={Ruler}
                  label="Units"
                  value={`${UNIT_SYSTEMS[units.unitSystem].label} · ${units.pressureUnit}`}
                />
                <LinkRow
                  href="/settings/appearance"
                  icon={SunMoon}
                  label="Appearance"
                  value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
                />
              </RowGroup>
            </Section>
          </>
          <Section title="Device">
            <RowGroup>
              <LinkRow href="/settings/interface" icon={Bluetooth} label="Interface" value={interfaceName} />
              <LinkRow href="/settings/diagnostics" icon={Activity} label="Diagnostics" />
              <StorageRow />
              <MonitoringRow />
              <LinkRow href="/settings/about" icon={Info} label="About" />
            </RowGroup>
          </Section>
        </Columns>
      </ParkedOnly>
    </Screen>
  );
}
