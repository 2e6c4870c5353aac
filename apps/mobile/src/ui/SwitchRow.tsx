import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    void selectionAsync();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
      {...rowProps}
    />
  );
}
