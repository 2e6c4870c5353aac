import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NewerDatabaseError } from '../database/database';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const message =
    error instanceof NewerDatabaseError
      ? 'They were saved by a newer version of this app. Update the app to open them.'
      : 'Nothing has been deleted. Free up some storage on this phone, then try again.';
  return (
    <SafeAreaProvider>
      <Screen isScrollable={false}>
        <StateView
          icon={DatabaseIcon}
          iconColor="danger"
          title="Can't open your drives"
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
