import Bug from 'lucide-react-native/icons/bug';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { usePreference, useSavePreferences } from '../preferences/usePreference';

export function MonitoringRow(): ReactNode {
  const { isConfigured } = useServices().metricsReporter;
  const monitoringEnabled = usePreference('monitoringEnabled');
  const savePreferences = useSavePreferences();
  return (
    <SwitchRow
      icon={Bug}
      label="Send crash reports"
      description={
        isConfigured
          ? 'Crashes and connection statistics. Never your name, routes or drives.'
          : 'This version of the app sends no reports.'
      }
      disabled={!isConfigured}
      value={isConfigured && monitoringEnabled}
      onValueChange={(isEnabled) => savePreferences({ monitoringEnabled: isEnabled })}
    />
  );
}
