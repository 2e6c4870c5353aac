import { createContext } from 'react';

/** When true, every control below the provider is disabled. */
export const DisabledContext = createContext(false);

export const DISABLED_OPACITY = 0.45;
