import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';

/** Everything that Drive detail shows of an own or a shared drive, apart from its samples. */
export interface DriveDetail {
  drive: Drive;
  vehicleName: string | null;
  overview: DriveOverview;
  alertEvents: AlertEvent[];
  /** True when the owner shares the drive without its route. */
  isRouteWithheld?: boolean;
}
