import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any navigation, Android's back button included, removes a screen that `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // iOS can stop delivering touches when a modal is presented while it cancels a back swipe.
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasUnsavedChanges, navigation]);

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
