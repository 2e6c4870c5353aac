import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { ALERT_RULES } from '@engine-telemetry/core/alerts/alertRules';
import { getThresholdScale, toStoredThreshold } from '@engine-telemetry/core/alerts/thresholdScale';
import { formatDecimal, roundToDecimals } from '@engine-telemetry/core/format/numbers';
import { toDisplayValue } from '@engine-telemetry/core/telemetry/units';
import { useState, type ReactNode } from 'react';

import { usePreference } from '../../preferences/usePreference';
import { ThresholdSheet } from './ThresholdSheet';
import { ThresholdSlider } from './ThresholdSlider';
import { ValueStepper } from './ValueStepper';

interface ThresholdEditorProps {
  channelKey: AlertChannelKey;
  /** In the channel's stored unit, like the argument of `onChange`. */
  threshold: number;
  onChange: (threshold: number, onSettled: () => void) => void;
}

/** Edits a threshold in the user's units by buttons, by slider or by typing. */
export function ThresholdEditor({ channelKey, threshold, onChange }: ThresholdEditorProps): ReactNode {
  const units = usePreference('units');
  // Set while the slider is dragged or a write is pending, so that a further step starts from it.
  const [unsavedValue, setUnsavedValue] = useState<number | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  const ruleName = ALERT_RULES[channelKey].name;
  const name = `${ruleName.toLowerCase()} limit`;
  const scale = getThresholdScale(channelKey, units);
  const savedValue = roundToDecimals(toDisplayValue(channelKey, threshold, units), scale.decimals);
  const value = unsavedValue ?? savedValue;
  const valueText = formatDecimal(value, scale.decimals);

  function saveValue(displayValue: number): void {
    setUnsavedValue(displayValue);
    setIsTyping(false);
    onChange(toStoredThreshold(channelKey, displayValue, units), () =>
      setUnsavedValue((latestValue) => (latestValue === displayValue ? null : latestValue)),
    );
  }

  return (
    <>
      <ValueStepper
        name={name}
        valueText={valueText}
        unitLabel={channelKey === 'lambda' ? 'lambda' : scale.unitLabel}
        canDecrease={value > scale.min}
        canIncrease={value < scale.max}
        onStep={(direction) => saveValue(roundToDecimals(value + direction * scale.step, scale.decimals))}
        onValuePress={() => setIsTyping(true)}
      />
      <ThresholdSlider
        name={name}
        scale={scale}
        value={savedValue}
        onDrag={setUnsavedValue}
        onRelease={saveValue}
      />
      {isTyping && (
        <ThresholdSheet
          title={ruleName}
          scale={scale}
          initialText={valueText}
          onSave={saveValue}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
