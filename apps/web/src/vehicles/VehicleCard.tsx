import type { OwnedVehicle, SharedVehicle } from '@engine-telemetry/core/api/sharingEndpoints';
import { describeVehicleActivity } from '@engine-telemetry/core/sharing/sharingText';
import { formatVehicleDetails } from '@engine-telemetry/core/vehicles/vehicle';
import { Car, ChartLine, ChevronRight, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { ItemText } from '../ui/ItemText';
import surfaces from '../ui/surfaces.module.css';
import { useNow } from '../ui/useNow';
import styles from './vehicles.module.css';

interface VehicleCardProps {
  vehicle: OwnedVehicle | SharedVehicle;
  href: string;
  accessText: string;
}

export function VehicleCard({ vehicle, href, accessText }: VehicleCardProps): ReactNode {
  const nowEpochMs = useNow();
  return (
    <li>
      <Link href={href} className={styles.card}>
        <div className={surfaces.row}>
          <span className={surfaces.iconTile}>
            <Car size={24} />
          </span>
          <ItemText title={vehicle.name} detail={formatVehicleDetails(vehicle)} />
          <ChevronRight size={18} color="var(--color-textMuted)" />
        </div>
        <p className={styles.facts}>
          <ChartLine size={16} />
          <span>{describeVehicleActivity(vehicle, nowEpochMs)}</span>
          <Users size={16} />
          <span>{accessText}</span>
        </p>
      </Link>
    </li>
  );
}
