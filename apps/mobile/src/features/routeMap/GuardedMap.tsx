import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { RouteMapProps } from '../../services/routeMap';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../ui/theme';
import { DrawnRoute } from './DrawnRoute';

/** MapKit reports no load failure, so a map that is not ready by then counts as failed. */
const READY_TIMEOUT_MS = 8_000;

/** The platform's map, covered by the drawn route until it is ready. `onLoadError` must be a stable function. */
export function GuardedMap(props: Omit<RouteMapProps, 'theme' | 'onReady'>): ReactNode {
  const { RouteMap, clock, reportError } = useServices();
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const { onLoadError } = props;

  useEffect(
    () => (isReady ? undefined : clock.startTimeout(onLoadError, READY_TIMEOUT_MS)),
    [clock, isReady, onLoadError],
  );

  function handleRenderError(error: unknown): void {
    reportError('renderRouteMap', error);
    onLoadError();
  }

  return (
    <>
      <ErrorBoundary fallback={null} onError={handleRenderError}>
        <RouteMap {...props} theme={theme} onReady={() => setIsReady(true)} />
      </ErrorBoundary>
      {!isReady && <DrawnRoute {...props} />}
    </>
  );
}
