import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-label={rowProps.label}
      aria-checked={isSelected}
      accessibilityHint={rowProps.description}
      onPress={onSelect}
      trailing={isSelected && <Icon icon={Check} color="accent" />}
      {...rowProps}
    />
  );
}
