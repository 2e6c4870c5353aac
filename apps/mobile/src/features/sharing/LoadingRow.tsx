import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

export function LoadingRow({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return <ListRow accessible aria-busy label={label} leading={<ActivityIndicator color={colors.accent} />} />;
}
