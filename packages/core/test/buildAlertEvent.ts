import { randomUUID } from 'node:crypto';

import type { AlertEvent } from '../src/alerts/alertEvent';

/** By default, oil at 121 °C against a threshold of 120 °C, 2 s into the drive. */
export function buildAlertEvent(overrides: Partial<AlertEvent> = {}): AlertEvent {
  return {
    id: randomUUID(),
    channel: 'oilTemp',
    value: 121,
    threshold: 120,
    at: 0,
    elapsedMs: 2_000,
    ...overrides,
  };
}
