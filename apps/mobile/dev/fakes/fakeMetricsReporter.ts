import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MetricsReporter } from '../../src/services/metricsReporter';

interface FakeMetricsState {
  isReporting: boolean;
  events: { eventName: string; counts: Record<string, number> }[];
  failedOperations: string[];
}

export interface FakeMetricsReporter extends MetricsReporter {
  /** What the monitoring service would have received. */
  store: StoreApi<FakeMetricsState>;
}

export function createFakeMetricsReporter(): FakeMetricsReporter {
  const store = createStore<FakeMetricsState>(() => ({
    isReporting: false,
    events: [],
    failedOperations: [],
  }));
  return {
    store,
    isConfigured: true,
    startReporting: () => store.setState({ isReporting: true }),
    stopReporting: () => store.setState({ isReporting: false }),
    recordEvent(eventName, counts) {
      const { isReporting, events } = store.getState();
      if (isReporting) store.setState({ events: [...events, { eventName, counts }] });
    },
    reportError(operation) {
      const { isReporting, failedOperations } = store.getState();
      if (isReporting) store.setState({ failedOperations: [...failedOperations, operation] });
    },
  };
}
