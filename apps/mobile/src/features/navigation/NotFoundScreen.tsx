import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateView
        icon={Unlink}
        title="This link doesn't open anything"
        message="It may be incomplete, or meant for a newer version of the app."
        action={{ label: 'Go to dashboard', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
