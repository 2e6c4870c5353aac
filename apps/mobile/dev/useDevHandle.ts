import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AppRuntime } from '../src/runtime/appRuntime';
import { useRuntime } from '../src/runtime/RuntimeContext';
import type { Services } from '../src/services/services';
import type { SimulatedServices } from './simulatedServices';
import { storeGeneratedDrive, type StoredDriveOptions } from './simulator/storeGeneratedDrive';

export interface DevHandle {
  services: Services & SimulatedServices;
  runtime: AppRuntime;
  router: typeof router;
  storeGeneratedDrive: (options: StoredDriveOptions) => Promise<string>;
}

/** Publishes `globalThis.devHandle`, through which browser flows and the debugger console arrange a state. */
export function useDevHandle(services: DevHandle['services']): void {
  const runtime = useRuntime();
  useEffect(() => {
    const devHandle: DevHandle = {
      services,
      runtime,
      router,
      storeGeneratedDrive: (options) => storeGeneratedDrive({ services, runtime }, options),
    };
    Object.assign(globalThis, { devHandle });
  }, [services, runtime]);
}
