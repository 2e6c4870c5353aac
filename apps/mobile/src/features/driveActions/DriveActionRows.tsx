import Car from 'lucide-react-native/icons/car';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { StoredDrive } from '../../database/driveRows';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useParkedGuard } from '../parkedLock/useParkedGuard';
import { ExportRow } from './ExportRow';

export type DriveEdit = 'rename' | 'assignVehicle' | 'delete';

interface DriveActionRowsProps {
  drive: StoredDrive;
  onEdit: (edit: DriveEdit) => void;
  /** Without it there is no "Share link" row. */
  onShareLink?: () => void;
}

export function DriveActionRows({ drive, onEdit, onShareLink }: DriveActionRowsProps): ReactNode {
  const runIfParked = useParkedGuard();
  const startEdit = (edit: DriveEdit): void => runIfParked(() => onEdit(edit));
  return (
    <RowGroup>
      <ListRow icon={Pencil} label="Rename" onPress={() => startEdit('rename')} />
      <ListRow icon={Car} label="Assign vehicle" onPress={() => startEdit('assignVehicle')} />
      <ExportRow drive={drive} format="csv" />
      <ExportRow drive={drive} format="msl" />
      {onShareLink && <ListRow icon={Link} label="Share link" onPress={onShareLink} />}
      <ListRow icon={Trash} label="Delete drive" isDestructive onPress={() => startEdit('delete')} />
    </RowGroup>
  );
}
