import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '../src/runtime/RuntimeContext';
import type { Services } from '../src/services/services';
import type { SimulatedServices } from './simulatedServices';
import { storeGeneratedDrive, type StoredDriveOptions } from './simulator/storeGeneratedDrive';

/** Publishes `globalThis.devHandle`, through which browser flows and the debugger console arrange a state. */
export function useDevHandle(services: Services & SimulatedServices): void {
  const runtime = useRuntime();
  useEffect(() => {
    Object.assign(globalThis, {
      devHandle: {
        services,
        runtime,
        router,
        storeGeneratedDrive: (options: StoredDriveOptions) =>
          storeGeneratedDrive({ services, runtime }, options),
      },
    });
  }, [services, runtime]);
}
