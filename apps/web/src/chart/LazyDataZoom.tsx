import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react';

import { useHasPainted } from '../ui/useHasPainted';

const DataZoom = lazy(() => import('./DataZoom'));

/** Keeps echarts' dataZoom code out of the scripts that the first chart waits for. */
export function LazyDataZoom(props: ComponentProps<typeof DataZoom>): ReactNode {
  const hasPainted = useHasPainted();
  return <Suspense>{hasPainted && <DataZoom {...props} />}</Suspense>;
}
