import { formatFileTimestamp } from '@engine-telemetry/core/format/dates';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { useShowToast } from '../../ui/Toast';
import { formatDiagnosticsReport, type DiagnosticsState } from './formatDiagnosticsReport';
import { formatRawCapture } from './formatRawCapture';

export function DiagnosticsActions({ state }: { state: DiagnosticsState }): ReactNode {
  const { diagnostics } = useRuntime().connection;
  const { clock, fileExporter, systemUi } = useServices();
  const showToast = useShowToast();

  const reportCopy = useMutation({
    mutationFn() {
      const versionText = `${Constants.expoConfig?.version ?? 'unknown'} on ${Platform.OS} ${Platform.Version}`;
      return systemUi.copyText(
        formatDiagnosticsReport(state, { createdAt: clock.getEpochMs(), versionText }),
      );
    },
    onSuccess: () => showToast({ message: 'Report copied', icon: Check }),
  });

  const rawDataExport = useMutation({
    mutationFn() {
      const file = fileExporter.createFile(
        `raw-data-${formatFileTimestamp(clock.getEpochMs())}.csv`,
        'text/csv',
      );
      file.appendText(formatRawCapture(diagnostics.listNotifications()));
      return file.shareFile();
    },
  });

  return (
    <View style={styles.actions}>
      <Button label="Copy report" icon={Copy} onPress={() => reportCopy.mutate()} />
      {reportCopy.isError && <ErrorMessage message="Couldn't copy the report. Try again." />}
      <Button
        label="Share raw data"
        variant="secondary"
        icon={Share}
        disabled={!state.hasNotifications}
        isLoading={rawDataExport.isPending}
        onPress={() => rawDataExport.mutate()}
      />
      {rawDataExport.isError && (
        <ErrorMessage message="Couldn't share the data. Free up storage and try again." />
      )}
      {!state.hasNotifications && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          You can share raw data once the interface has sent some.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: LAYOUT.gap, paddingTop: LAYOUT.gap },
  note: { textAlign: 'center' },
});
