import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/RowGroup';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';
import { AlertRuleCard } from './AlertRuleCard';
import { HysteresisCard } from './HysteresisCard';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

export function AlertSettingsScreen(): ReactNode {
  const { testAlert } = useRuntime();
  const alarmToneEnabled = usePreference('alarmToneEnabled');
  const savePreferences = useSavePreferences();

  return (
    <Screen header={<BackHeader title="Alerts" />}>
      <ParkedOnly>
        <NotificationPermissionNotice />
        <AlertRuleCard channelKey="oilTemp" />
        <AlertRuleCard channelKey="coolantTemp" />
        <HysteresisCard />
        <Section title="More alerts">
          <AlertRuleCard channelKey="oilPress" />
          <AlertRuleCard channelKey="battery" />
          <AlertRuleCard channelKey="lambda" />
          <AlertRuleCard channelKey="boost" />
        </Section>
        <Section title="Sound">
          <RowGroup>
            <SwitchRow
              label="Alarm tone"
              description="Repeats at media volume, through the car's speakers if they are connected, until you tap the red banner."
              value={alarmToneEnabled}
              onValueChange={(value) => savePreferences({ alarmToneEnabled: value })}
            />
          </RowGroup>
        </Section>
        {/* The test's banner moves the content down. This heading keeps the tone switch from under a second tap. */}
        <Section title="Try it">
          <Button
            label="Send a test alert"
            variant="secondary"
            icon={BellRing}
            onPress={testAlert.sendTestAlert}
          />
        </Section>
      </ParkedOnly>
    </Screen>
  );
}
