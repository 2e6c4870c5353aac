import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { ALERT_RULES } from '@engine-telemetry/core/alerts/alertRules';
import { changeRuleSettings, type RuleSettings } from '@engine-telemetry/core/alerts/alertSettings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useConnectionState } from '../../connection/useConnectionState';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';
import { formatRuleCondition } from '../alertText';
import { ThresholdEditor } from './ThresholdEditor';

export function AlertRuleCard({ channelKey }: { channelKey: AlertChannelKey }): ReactNode {
  const alertSettings = usePreference('alertSettings');
  const units = usePreference('units');
  const savePreferences = useSavePreferences();
  const isWaitingForSensor = useConnectionState(
    (state) => channelKey === 'oilPress' && !state.rememberedInterface?.hasReportedOilPressure,
  );
  const { isEnabled, threshold } = alertSettings.rules[channelKey];

  function saveRule(changes: Partial<RuleSettings>, onSettled?: () => void): void {
    savePreferences(
      { alertSettings: changeRuleSettings(alertSettings, channelKey, changes) },
      onSettled,
      onSettled,
    );
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        label={ALERT_RULES[channelKey].name}
        value={isEnabled}
        onValueChange={(value) => saveRule({ isEnabled: value })}
      />
      {isEnabled && (
        <>
          <ThresholdEditor
            channelKey={channelKey}
            threshold={threshold}
            onChange={(value, onSettled) => saveRule({ threshold: value }, onSettled)}
          />
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {formatRuleCondition(channelKey, units)}
            {isWaitingForSensor &&
              ' Starts once your car has shown a higher pressure, so a car without the sensor never sets it off.'}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, gap: 0 },
  description: { marginBottom: 10 },
});
