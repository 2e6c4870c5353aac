import { useState } from 'react';

/** Returns the Unix time in milliseconds at which the component mounted, for words such as "today". */
export function useNow(): number {
  const [nowEpochMs] = useState(Date.now);
  return nowEpochMs;
}
