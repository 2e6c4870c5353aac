import CircleParking from 'lucide-react-native/icons/circle-parking';
import type { ReactNode } from 'react';

import { DisabledContext } from '../../ui/DisabledContext';
import { Notice } from '../../ui/Notice';
import { useIsMoving } from './useParkedGuard';

/** While the car moves, shows the "Parked only" notice and disables every control in `children`. */
export function ParkedOnly({ children }: { children: ReactNode }): ReactNode {
  const isMoving = useIsMoving();
  return (
    <>
      {isMoving && (
        <Notice
          icon={CircleParking}
          title="Parked only"
          message="You can make changes once the car has stopped."
        />
      )}
      <DisabledContext value={isMoving}>{children}</DisabledContext>
    </>
  );
}
