import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';

import { Pill } from '../../ui/Pill';
import type { ConnectionState } from '../connection/connectionState';
import { useConnectionState } from '../connection/useConnectionState';
import { useOpenConnectionDetails } from './useOpenConnectionDetails';

const STATUS_APPEARANCES: Record<ConnectionState['status'], { label: string; color: ColorToken }> = {
  idle: { label: 'Idle', color: 'textSecondary' },
  scanning: { label: 'Scanning', color: 'accent' },
  connecting: { label: 'Connecting', color: 'accent' },
  live: { label: 'Live', color: 'success' },
  lost: { label: 'Lost', color: 'warning' },
};

export function ConnectionPill(): ReactNode {
  const { label, color } = useConnectionState(({ status }) => STATUS_APPEARANCES[status]);
  return (
    <Pill
      label={label}
      accessibilityLabel={`Connection: ${label}`}
      color={color}
      onPress={useOpenConnectionDetails()}
    />
  );
}
