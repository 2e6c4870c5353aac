import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/Notice';

interface LoadErrorNoticeProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function LoadErrorNotice({ onRetry, ...text }: LoadErrorNoticeProps): ReactNode {
  return (
    <Notice icon={CircleAlert} tone="danger" action={{ label: 'Try again', onPress: onRetry }} {...text} />
  );
}
