import Constants from 'expo-constants';
import NewRelic from 'newrelic-react-native-agent';
import { Platform } from 'react-native';

import { redactError } from '../../features/monitoring/redactError';
import type { MetricsReporter } from '../../services/metricsReporter';

const EVENT_TYPE = 'EngineTelemetry';

/** By default the agent uploads request URLs and error bodies, which can hold a share token or an e-mail address. */
const AGENT_CONFIGURATION = {
  analyticsEventEnabled: true,
  crashReportingEnabled: true,
  distributedTracingEnabled: false,
  httpResponseBodyCaptureEnabled: false,
  interactionTracingEnabled: false,
  loggingEnabled: false,
  networkErrorRequestEnabled: false,
  networkRequestEnabled: false,
  offlineStorageEnabled: false,
  webViewInstrumentation: false,
};

function getConfiguredToken(): string | undefined {
  return Platform.select({
    ios: process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN,
    android: process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN,
  });
}

export function createNewRelicReporter(token = getConfiguredToken()): MetricsReporter {
  // The type declarations omit `isFatal`.
  const sendError: (error: Error, isFatal?: boolean) => Promise<void> = NewRelic.recordError.bind(NewRelic);
  // A shutdown lasts until the process ends, so reporting resumes at the next launch.
  let status: 'notStarted' | 'running' | 'shutDown' = 'notStarted';

  async function sendRedactedError(operation: string, error: unknown, isFatal = false): Promise<void> {
    if (status === 'running') await sendError(redactError(operation, error), isFatal);
  }

  return {
    isConfigured: Boolean(token),
    startReporting() {
      if (!token || status !== 'notStarted') return;
      // The agent has no option to filter uncaught errors or to stop forwarding console output. Its handlers
      // call `recordError`, so that method is wrapped, and the console methods that it replaces are restored.
      const { log, warn, error, debug } = console;
      NewRelic.recordError = (cause, isFatal?: boolean) => sendRedactedError('uncaughtError', cause, isFatal);
      NewRelic.startAgent(token, AGENT_CONFIGURATION);
      Object.assign(console, { log, warn, error, debug });
      NewRelic.setJSAppVersion(Constants.expoConfig?.version ?? 'unknown');
      status = 'running';
    },
    stopReporting() {
      if (status !== 'running') return;
      status = 'shutDown';
      NewRelic.shutdown();
    },
    recordEvent(eventName, counts) {
      if (status === 'running') {
        NewRelic.recordCustomEvent(EVENT_TYPE, eventName, new Map(Object.entries(counts)));
      }
    },
    reportError: (operation, error) => void sendRedactedError(operation, error),
  };
}
