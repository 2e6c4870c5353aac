import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { StateView } from './StateView';

/** The state of a screen whose read from the phone's database failed. */
export function LoadErrorView({ title, onRetry }: { title: string; onRetry: () => void }): ReactNode {
  return (
    <StateView
      icon={CircleAlert}
      iconColor="danger"
      title={title}
      message="If this keeps happening, restart the app."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
