import { type ReactNode, useEffect } from 'react';

import { DrawnRoute } from '../../src/features/routeMap/DrawnRoute';
import type { RouteMapProps } from '../../src/services/routeMap';

/** A map without tiles that is ready at once. */
export function FakeRouteMap({ onReady, ...props }: RouteMapProps): ReactNode {
  useEffect(onReady, [onReady]);
  return <DrawnRoute {...props} />;
}
