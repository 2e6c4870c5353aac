import { hasErrorStatus } from '@engine-telemetry/core/api/apiErrors';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { StateView } from '../../../ui/StateView';
import { getErrorAdvice } from '../../account/describeRequestError';
import { SignInRequiredView } from '../SignInRequiredView';

interface RequestErrorViewProps {
  /** Names what failed to load. */
  title: string;
  error: Error;
  onRetry: () => void;
}

/** After such an error, data that was loaded earlier must leave the screen. */
export function isAccessError(error: Error | null): boolean {
  return hasErrorStatus(error, 401) || hasErrorStatus(error, 404);
}

/** The state of a screen whose shared vehicles or drives could not be loaded. */
export function RequestErrorView({ title, error, onRetry }: RequestErrorViewProps): ReactNode {
  if (hasErrorStatus(error, 401)) return <SignInRequiredView />;
  if (hasErrorStatus(error, 404)) {
    return (
      <StateView
        icon={UserRoundX}
        iconColor="textSecondary"
        title="No longer shared with you"
        message="The owner has deleted it or ended your access. Ask them for a new invitation."
        action={{ label: 'Go to Shared with me', onPress: () => router.dismissTo('/vehicles/shared') }}
      />
    );
  }
  return (
    <StateView
      icon={CloudOff}
      iconColor="warning"
      title={title}
      message={getErrorAdvice(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
