import { useEffect, useState } from 'react';

/** Returns false until the component's first frame is drawn. Work that waits for it cannot delay that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // React renders this update in a task that follows the frame.
    const requestId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(requestId);
  }, []);
  return hasPainted;
}
