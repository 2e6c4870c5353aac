import { describeVehicleActivity } from '@engine-telemetry/core/sharing/sharingText';
import { formatVehicleDetails } from '@engine-telemetry/core/vehicles/vehicle';
import { ChartLine, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { useOwnedVehicles } from '../api/queries';
import { GrantList } from '../sharing/GrantList';
import { InvitationForm } from '../sharing/InvitationForm';
import { ItemText } from '../ui/ItemText';
import surfaces from '../ui/surfaces.module.css';
import { useNow } from '../ui/useNow';
import { VehiclePage } from './VehiclePage';
import styles from './vehicles.module.css';

export function VehicleAccessPage({ vehicleId }: { vehicleId: string }): ReactNode {
  const nowEpochMs = useNow();
  return (
    <VehiclePage
      query={useOwnedVehicles()}
      vehicleId={vehicleId}
      parent={{ label: 'Vehicles', href: '/vehicles' }}
      getSubtitle={formatVehicleDetails}
    >
      {(vehicle) => (
        <>
          <Link href={`/?vehicle=${vehicleId}`} className={styles.drivesLink}>
            <span className={surfaces.iconTile}>
              <ChartLine size={22} />
            </span>
            <ItemText title="View drives" detail={describeVehicleActivity(vehicle, nowEpochMs)} />
            <ChevronRight size={18} color="var(--color-textMuted)" />
          </Link>
          <div className={styles.accessColumns}>
            <InvitationForm vehicleId={vehicleId} />
            <GrantList vehicleId={vehicleId} />
          </div>
        </>
      )}
    </VehiclePage>
  );
}
