import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** Returns the current time, and renders again every `intervalMs`. */
export function useEpochMs(intervalMs: number): number {
  const { clock } = useServices();
  const [epochMs, setEpochMs] = useState(clock.getEpochMs);
  useEffect(() => clock.startInterval(() => setEpochMs(clock.getEpochMs()), intervalMs), [clock, intervalMs]);
  return epochMs;
}
