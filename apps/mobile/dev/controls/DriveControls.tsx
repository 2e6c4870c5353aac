import { MAX_DRIVE_DURATION_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import { ErrorMessage } from '../../src/ui/ErrorMessage';
import { ListRow } from '../../src/ui/ListRow';
import { RowGroup } from '../../src/ui/RowGroup';
import { useTheme } from '../../src/ui/theme';
import { checkInputSize } from '../replay/inputError';
import { type RunningApp, storeGeneratedDrive } from '../simulator/storeGeneratedDrive';
import { storeLog } from '../simulator/storeLog';
import { storeSampleDrives } from '../simulator/storeSampleDrives';
import type { ControlsProps } from './controlsProps';

/** Resolves with the route that shows the result, or with null when the user cancelled. */
type DriveAction = (app: RunningApp) => Promise<string | null>;

const addSampleDrives: DriveAction = async (app) => {
  await storeSampleDrives(app);
  return '/history';
};

const addLongestDrive: DriveAction = async (app) => {
  const driveId = await storeGeneratedDrive(app, {
    name: 'Endurance race',
    seed: 2,
    durationMs: MAX_DRIVE_DURATION_MS,
  });
  return `/drives/${driveId}`;
};

const loadLog: DriveAction = async (app) => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (file === undefined) return null;
  checkInputSize(file.size ?? 0);
  const response = await fetch(file.uri);
  const driveId = await storeLog(app, await response.text());
  return driveId === null ? '/history' : `/drives/${driveId}`;
};

const ACTION_ROWS = [
  {
    action: addSampleDrives,
    icon: ListPlus,
    label: 'Add sample drives',
    description: 'Four drives with every kind of highlight',
  },
  {
    action: addLongestDrive,
    icon: Hourglass,
    label: 'Add a 4-hour drive',
    description: 'The longest that the app records',
  },
  {
    action: loadLog,
    icon: FileUp,
    label: 'Load a log as a drive',
    description: 'A CSV log, an export or a raw capture',
  },
];

export function DriveControls({ services, onClose }: ControlsProps & { onClose: () => void }): ReactNode {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (action: DriveAction) => action({ runtime, services }),
    onSuccess(route) {
      if (route === null) return;
      onClose();
      router.navigate(route);
    },
  });
  return (
    <>
      <RowGroup>
        {ACTION_ROWS.map(({ action, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            disabled={isPending}
            hasChevron={!isPending}
            trailing={isPending && variables === action && <ActivityIndicator color={colors.text} />}
            onPress={() => mutate(action)}
            {...rowProps}
          />
        ))}
      </RowGroup>
      {error && <ErrorMessage message={`Couldn't add the drive: ${error.message}.`} />}
    </>
  );
}
