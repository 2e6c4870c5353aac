import type { ReactNode } from 'react';

import { Button } from './Button';
import { DisabledContext } from './DisabledContext';
import { ErrorMessage } from './ErrorMessage';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <DisabledContext value={false}>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </DisabledContext>
    </Sheet>
  );
}
