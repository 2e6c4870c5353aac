import CircleParking from 'lucide-react-native/icons/circle-parking';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useShowToast } from '../../ui/Toast';

export function useIsMoving(): boolean {
  return useStore(useRuntime().parkedLock.store, (state) => state.isMoving);
}

/** Returns a function that runs `action` while the car is parked, and otherwise shows the "Parked only" hint. */
export function useParkedGuard(): (action: () => void) => void {
  const { parkedLock } = useRuntime();
  const showToast = useShowToast();
  return useCallback(
    (action) => {
      if (parkedLock.store.getState().isMoving) showToast({ message: 'Parked only', icon: CircleParking });
      else action();
    },
    [parkedLock, showToast],
  );
}
