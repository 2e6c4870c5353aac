import { formatDuration } from '@engine-telemetry/core/format/durations';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { TextButton } from '../../../ui/TextButton';

/** The server sends only a few codes an hour, and resending during a slow delivery would exhaust them. */
const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  isSending: boolean;
  onPress: () => void;
}

/** Counts down from the time it is mounted. */
export function ResendCodeButton({ isSending, onPress }: ResendCodeButtonProps): ReactNode {
  const { clock } = useServices();
  const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);

  useEffect(() => {
    const endTimeMs = clock.getMonotonicMs() + RESEND_DELAY_MS;
    return clock.startInterval(() => setRemainingMs(Math.max(0, endTimeMs - clock.getMonotonicMs())), 1_000);
  }, [clock]);

  return (
    <TextButton
      label={remainingMs > 0 ? `Resend in ${formatDuration(remainingMs)}` : 'Resend code'}
      accessibilityLabel="Resend code"
      disabled={isSending || remainingMs > 0}
      onPress={onPress}
    />
  );
}
