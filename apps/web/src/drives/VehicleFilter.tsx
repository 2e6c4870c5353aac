import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { useOwnedVehicles } from '../api/queries';
import styles from './VehicleFilter.module.css';

/** Hidden until there is a vehicle to choose. The drive list below it reports an unreachable server. */
export function VehicleFilter({ vehicleId }: { vehicleId: string | undefined }): ReactNode {
  const vehicles = useOwnedVehicles().data?.vehicles;
  if (!vehicles?.length) return null;
  return (
    <nav aria-label="Filter by vehicle" className={styles.filter}>
      <Link href="/" className={styles.chip} aria-current={vehicleId === undefined}>
        All vehicles
      </Link>
      {vehicles.map(({ id, name }) => (
        <Link
          key={id}
          href={`/?vehicle=${id}`}
          className={styles.chip}
          aria-current={id === vehicleId}
          title={name}
        >
          {name}
        </Link>
      ))}
    </nav>
  );
}
