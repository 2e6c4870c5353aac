import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { formatByteCount } from './formatByteCount';
import { isOverStorageLimit, useStorageUsage } from './useStorageUsage';

export function StorageRow(): ReactNode {
  const usage = useStorageUsage().data;
  return (
    <ListRow
      icon={HardDrive}
      label="Storage"
      value={usage && formatByteCount(usage.byteCount)}
      trailing={usage && isOverStorageLimit(usage) && <Icon icon={TriangleAlert} color="warning" size={18} />}
      hasChevron
      onPress={() => router.push('/settings/storage')}
    />
  );
}
