import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredDrive } from '../../database/driveRows';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';
import { DriveActionSheet } from '../driveActions/DriveActionSheet';
import { useCanRemoveFromPhone } from '../sync/useCanRemoveFromPhone';
import { formatByteCount } from './formatByteCount';
import { RemoveFromPhoneSheet } from './RemoveFromPhoneSheet';

function LargestDriveRow({ drive }: { drive: StoredDrive }): ReactNode {
  const { clock } = useServices();
  const canRemoveFromPhone = useCanRemoveFromPhone();
  const [sheet, setSheet] = useState<'remove' | 'delete' | null>(null);
  return (
    <View style={styles.row}>
      <View style={styles.drive}>
        <ListRow
          label={drive.name}
          description={formatDayAndTime(drive.startedAt, clock.getEpochMs())}
          value={formatByteCount(drive.storedByteCount)}
          onPress={() => router.push(`/drives/${drive.id}`)}
        />
      </View>
      <View style={styles.action}>
        {canRemoveFromPhone(drive) ? (
          <TextButton
            label="Remove"
            accessibilityLabel={`Remove ${drive.name} from this phone`}
            onPress={() => setSheet('remove')}
          />
        ) : (
          <TextButton
            label="Delete"
            accessibilityLabel={`Delete ${drive.name}`}
            color="danger"
            onPress={() => setSheet('delete')}
          />
        )}
      </View>
      {sheet === 'remove' && <RemoveFromPhoneSheet drive={drive} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <DriveActionSheet drive={drive} initialStep="delete" onClose={() => setSheet(null)} />
      )}
    </View>
  );
}

export function LargestDrives({ drives }: { drives: StoredDrive[] }): ReactNode {
  return (
    <Section title="Largest drives">
      <RowGroup>
        {drives.map((drive) => (
          <LargestDriveRow key={drive.id} drive={drive} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        Drives are never deleted automatically. A synced drive can be removed from this phone and stay online.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  drive: { flex: 1 },
  action: { minWidth: 70, alignItems: 'flex-end', paddingLeft: 12 },
});
