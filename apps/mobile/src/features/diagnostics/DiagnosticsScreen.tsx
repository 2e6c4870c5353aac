import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { formatInteger } from '@engine-telemetry/core/format/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Statistic } from '../../ui/Statistic';
import { ConnectionSummaryView } from '../connection/ConnectionSummaryView';
import { SignalBars } from '../connection/SignalBars';
import { formatRssi } from '../connection/signalStrength';
import { DiagnosticsActions } from './DiagnosticsActions';
import { ADAPTER_STATE_LABELS, FAILURE_LABELS, PERMISSION_LABELS } from './diagnosticsText';
import { FrameRateGraph } from './FrameRateGraph';
import { useDiagnosticsState } from './useDiagnosticsState';

/** Android's peripheral id fits beside its label. The UUID that iOS uses needs a line of its own. */
const MAC_ADDRESS_LENGTH = 17;

export function DiagnosticsScreen(): ReactNode {
  const { clock } = useServices();
  const state = useDiagnosticsState();
  const { rssiDbm, lastError } = state;
  const deviceId = state.rememberedInterface?.id ?? 'None';
  const deviceIdProps =
    deviceId.length > MAC_ADDRESS_LENGTH ? { description: deviceId } : { value: deviceId };

  return (
    <Screen header={<BackHeader title="Diagnostics" />}>
      <Card style={styles.statusCard}>
        <ConnectionSummaryView />
        {state.hasNotifications && <FrameRateGraph frameRates={state.frameRates} />}
        <View style={styles.statistics}>
          <Statistic label="Frames/s" value={formatInteger(state.framesPerSecond)} />
          <View style={styles.wideStatistic}>
            <Statistic label="Decode errors" value={formatInteger(state.decodeErrorCount)} />
          </View>
          <Statistic label="Reconnects" value={formatInteger(state.reconnectCount)} />
        </View>
      </Card>
      <Section title="Bluetooth">
        <RowGroup>
          <ListRow accessible label="Adapter" value={ADAPTER_STATE_LABELS[state.adapterState]} />
          <ListRow accessible label="Permission" value={PERMISSION_LABELS[state.permission]} />
          <ListRow
            accessible
            label="Signal"
            value={rssiDbm === null ? 'Not connected' : formatRssi(rssiDbm)}
            trailing={rssiDbm !== null && <SignalBars rssiDbm={rssiDbm} />}
          />
          <ListRow accessible label="Remembered device" {...deviceIdProps} />
        </RowGroup>
      </Section>
      <Section title="Last error">
        <RowGroup>
          {lastError === null ? (
            <ListRow label="None since the app was opened" />
          ) : (
            <ListRow
              accessible
              label={FAILURE_LABELS[lastError.code]}
              description={formatDayAndTime(lastError.occurredAt, clock.getEpochMs())}
            />
          )}
        </RowGroup>
      </Section>
      <DiagnosticsActions state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { gap: 12 },
  statistics: { flexDirection: 'row' },
  wideStatistic: { flex: 1.35, flexDirection: 'row' },
});
