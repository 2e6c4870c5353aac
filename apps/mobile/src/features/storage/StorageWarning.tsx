import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/Notice';
import { formatByteCount } from './formatByteCount';
import { isOverStorageLimit, useStorageUsage } from './useStorageUsage';

/** Renders nothing until the drives on this phone exceed 1 GB. */
export function StorageWarning(): ReactNode {
  const usage = useStorageUsage().data;
  if (usage === undefined || !isOverStorageLimit(usage)) return null;
  return (
    <Notice
      icon={HardDrive}
      tone="warning"
      title={`Drives take up ${formatByteCount(usage.byteCount)}`}
      message="Free up space for your next recordings."
      action={{ label: 'Manage', onPress: () => router.navigate('/settings/storage', { withAnchor: true }) }}
    />
  );
}
