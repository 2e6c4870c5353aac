import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { ExportFormat } from '@engine-telemetry/core/drives/export/exportDrive';
import { useMutation } from '@tanstack/react-query';
import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { TextButton } from '../../ui/TextButton';
import { shareDriveExport } from './shareDriveExport';

const FORMAT_ROWS = {
  csv: { label: 'Export CSV', icon: FileDown },
  msl: { label: 'Export for MegaLogViewer', icon: FileChartLine },
};

/** Shows its progress in place, because iOS cannot present the share sheet while a modal opens or closes. */
export function ExportRow({ drive, format }: { drive: Drive; format: ExportFormat }): ReactNode {
  const services = useServices();
  const { driveRepository } = useRuntime();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const exportMutation = useMutation({
    mutationFn: (signal: AbortSignal) =>
      shareDriveExport(services, {
        drive,
        format,
        signal,
        readChunks: driveRepository.createChunkReader(drive.id),
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      }),
    onError: (error) => services.reportError('exportDrive', error),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setPercent(0);
    exportMutation.mutate(controllerRef.current.signal);
  }

  const { label, icon } = FORMAT_ROWS[format];
  if (exportMutation.isPending) {
    return (
      <View style={styles.rowWithStatus}>
        <ListRow
          icon={icon}
          label={`Exporting… ${percent}%`}
          trailing={
            <TextButton
              label="Cancel"
              accessibilityLabel="Cancel export"
              onPress={() => controllerRef.current?.abort()}
            />
          }
        />
        <ProgressBar label="Export progress" fraction={percent / 100} />
      </View>
    );
  }

  const hasDamage = (exportMutation.data?.damagedChunkCount ?? 0) > 0;
  return (
    <View style={exportMutation.isError && styles.rowWithStatus}>
      <ListRow
        icon={icon}
        label={label}
        description={hasDamage ? 'The damaged part of this drive is blank in the file.' : undefined}
        onPress={startExport}
      />
      {exportMutation.isError && <ErrorMessage message="Couldn't export. Free up storage and try again." />}
    </View>
  );
}

const styles = StyleSheet.create({ rowWithStatus: { paddingBottom: 12 } });
