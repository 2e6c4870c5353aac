import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import type { StoredVehicle } from '../../../database/vehicleRepository';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { LoadingView } from '../../../ui/LoadingView';
import { StateView } from '../../../ui/StateView';
import { openAccount, openAdoptionOffer } from '../../account/accountNavigation';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';

interface UnsyncedVehicleViewProps {
  vehicle: StoredVehicle;
  userId: string;
}

/** Says why the account of `userId` has no online copy of `vehicle`, to which a grant could refer. */
export function UnsyncedVehicleView({ vehicle, userId }: UnsyncedVehicleViewProps): ReactNode {
  const { syncEngine } = useRuntime();
  const isSyncEnabled = usePreference('syncEnabled');
  const sync = useMutation({ mutationFn: () => syncEngine.syncNow() });
  const savePreferences = useSavePreferences();

  if (vehicle.ownerId === null) {
    return (
      <StateView
        icon={CloudUpload}
        title="This vehicle is only on this phone"
        message="Add it to your account before you invite someone."
        action={{ label: 'Add to my account', onPress: openAdoptionOffer }}
      />
    );
  }
  if (vehicle.ownerId !== userId) {
    return (
      <StateView
        icon={CloudOff}
        title="This vehicle belongs to another account"
        message="Sign in with that account to change who has access."
        action={{ label: 'Open account', onPress: openAccount }}
      />
    );
  }
  if (!isSyncEnabled) {
    return (
      <StateView
        icon={CloudOff}
        title="Sync is off"
        message="Turn it on, so that the people you invite can see this vehicle and its drives."
        action={{ label: 'Turn on sync', onPress: () => savePreferences({ syncEnabled: true }) }}
      />
    );
  }
  if (sync.isPending) return <LoadingView label="Syncing…" />;
  return (
    <StateView
      icon={CloudUpload}
      title="This vehicle has not synced yet"
      message={
        sync.isSuccess
          ? 'It could not be uploaded. Check your connection and try again.'
          : 'You can invite someone as soon as it is online.'
      }
      action={{ label: 'Sync now', onPress: () => sync.mutate() }}
    />
  );
}
