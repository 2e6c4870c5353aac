import type { GpsPosition } from '@engine-telemetry/core/drives/chunkBuilder';

import type { Subscribe } from './eventChannel';
import type { PermissionStatus } from './permissionStatus';

/** `approximate`: granted without precise location. `servicesOff`: location is off for the whole phone. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

export interface LocationFix extends GpsPosition {
  speedKmh: number | null;
  measuredAt: number;
}

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt where it can. A declined prompt resolves with `denied`. */
  requestAccess: () => Promise<LocationAccess>;
  /** Must be called in the foreground. The updates then continue in the background. */
  startUpdates: () => Promise<void>;
  /** Also stops the updates that an earlier process left running. */
  stopUpdates: () => Promise<void>;
  /** Fixes can arrive late and in bursts. */
  subscribeToFixes: Subscribe<LocationFix>;
}
