import CircleDot from 'lucide-react-native/icons/circle-dot';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextButton } from '../../../ui/TextButton';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';
import { isLocationProblem, ROUTE_STATUS_TEXT } from './routeStatusText';

export function AutomaticRecordingRow(): ReactNode {
  const isEnabled = usePreference('automaticRecordingEnabled');
  const savePreferences = useSavePreferences();
  return (
    <SwitchRow
      icon={CircleDot}
      label="Record automatically"
      description={isEnabled ? 'Starts and stops with the engine' : undefined}
      value={isEnabled}
      onValueChange={(automaticRecordingEnabled) => savePreferences({ automaticRecordingEnabled })}
    />
  );
}

export function RecordRouteSwitch(): ReactNode {
  const isEnabled = usePreference('gpsEnabled');
  const savePreferences = useSavePreferences();
  return (
    <SwitchRow
      icon={Navigation}
      label="Record route"
      value={isEnabled}
      onValueChange={(gpsEnabled) => savePreferences({ gpsEnabled })}
    />
  );
}

/** The switch, and below it whatever prevents GPS from working. */
export function RecordRouteRow(): ReactNode {
  const { systemUi } = useServices();
  const { status } = useStore(useRuntime().routeTracker.store);
  return (
    <>
      <RecordRouteSwitch />
      {isLocationProblem(status) && (
        <View style={styles.problem}>
          <Icon icon={TriangleAlert} color="warning" />
          <AppText variant="caption" color="textSecondary" style={styles.message}>
            {ROUTE_STATUS_TEXT[status].message}
          </AppText>
          <TextButton label="Open settings" onPress={() => void systemUi.openAppSettings()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 10 },
  message: { flex: 1 },
});
