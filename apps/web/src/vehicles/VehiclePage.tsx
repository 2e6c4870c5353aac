import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '../api/QueryView';
import { ListPage } from '../layout/ListPage';
import { NotFoundPage } from '../layout/NotFoundPage';
import { Skeleton } from '../ui/Skeleton';
import { VEHICLE_UNAVAILABLE_TEXT } from './vehicleUnavailableText';

interface VehiclePageProps<Item> {
  query: UseQueryResult<{ vehicles: Item[] }>;
  vehicleId: string;
  parent: { label: string; href: string };
  getSubtitle: (vehicle: Item) => string;
  children: (vehicle: Item) => ReactNode;
}

/** The page of one vehicle from the list that `query` loads. */
export function VehiclePage<Item extends Vehicle>({
  query,
  vehicleId,
  parent,
  getSubtitle,
  children,
}: VehiclePageProps<Item>): ReactNode {
  function renderVehicle(vehicle: Item | undefined): ReactNode {
    if (vehicle === undefined) {
      return <NotFoundPage {...VEHICLE_UNAVAILABLE_TEXT} parent={parent} />;
    }
    return (
      <ListPage title={vehicle.name} subtitle={getSubtitle(vehicle)} parent={parent}>
        {children(vehicle)}
      </ListPage>
    );
  }

  const loading = (
    <ListPage title="Vehicle" subtitle="Loading…" parent={parent}>
      <Skeleton label="Loading the vehicle" rowCount={3} />
    </ListPage>
  );

  return (
    <QueryView isPage query={query} loading={loading}>
      {({ vehicles }) => renderVehicle(vehicles.find(({ id }) => id === vehicleId))}
    </QueryView>
  );
}
