import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from '../api/QueryView';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import styles from './vehicles.module.css';

interface VehicleGridProps<Vehicle> {
  query: UseQueryResult<{ vehicles: Vehicle[] }>;
  emptyMessage: ComponentProps<typeof StatusMessage>;
  children: (vehicle: Vehicle) => ReactNode;
}

export function VehicleGrid<Vehicle>({
  query,
  emptyMessage,
  children,
}: VehicleGridProps<Vehicle>): ReactNode {
  return (
    <QueryView query={query} loading={<Skeleton label="Loading vehicles" rowHeight={150} />}>
      {({ vehicles }) =>
        vehicles.length > 0 ? (
          <ul className={styles.grid}>{vehicles.map(children)}</ul>
        ) : (
          <StatusMessage {...emptyMessage}>
            <Button variant="primary" isBusy={query.isFetching} onClick={() => void query.refetch()}>
              Check again
            </Button>
          </StatusMessage>
        )
      }
    </QueryView>
  );
}
