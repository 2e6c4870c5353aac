import { createAlertEvaluator } from '../src/alerts/alertEvaluator';
import { ALERT_CHANNEL_KEYS, type AlertEvent } from '../src/alerts/alertEvent';
import { DEFAULT_ALERT_SETTINGS } from '../src/alerts/alertSettings';
import { EMPTY_VALUES, type TelemetryValues } from '../src/telemetry/channels';

/** Hermes has no `crypto` global, and these ids only need to differ. */
function createAlertEventId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Returns a function that is given each sample in turn, and returns the alerts that default settings raise at it. */
export function createAlertEventFinder(
  startedAt: number,
): (values: TelemetryValues, elapsedMs: number) => AlertEvent[] {
  let latestValues = EMPTY_VALUES;
  const rules = ALERT_CHANNEL_KEYS.map((channel) => ({
    channel,
    evaluator: createAlertEvaluator(channel, (channelKey) => latestValues[channelKey]),
  }));

  return (values, elapsedMs) => {
    latestValues = values;
    const alertEvents: AlertEvent[] = [];
    for (const { channel, evaluator } of rules) {
      const transition = evaluator.evaluateRule(DEFAULT_ALERT_SETTINGS, elapsedMs);
      if (transition?.kind !== 'fired') continue;
      const { value, threshold } = transition;
      alertEvents.push({
        id: createAlertEventId(),
        channel,
        value,
        threshold,
        at: startedAt + elapsedMs,
        elapsedMs,
      });
    }
    return alertEvents;
  };
}
