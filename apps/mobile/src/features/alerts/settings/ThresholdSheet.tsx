import { parseThreshold, type ThresholdScale } from '@engine-telemetry/core/alerts/thresholdScale';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';

interface ThresholdSheetProps {
  title: string;
  scale: ThresholdScale;
  initialText: string;
  onSave: (displayValue: number) => void;
  onClose: () => void;
}

export function ThresholdSheet({
  title,
  scale,
  initialText,
  onSave,
  onClose,
}: ThresholdSheetProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitText(): void {
    const result = parseThreshold(text, scale);
    if ('errorMessage' in result) setErrorMessage(result.errorMessage);
    else onSave(result.displayValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={scale.unitLabel === '' ? 'Limit' : `Limit in ${scale.unitLabel}`}
        value={text}
        errorMessage={errorMessage}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label="Save" onPress={submitText} />
    </Sheet>
  );
}
