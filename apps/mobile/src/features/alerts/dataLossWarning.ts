import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { ParkedLock } from '../parkedLock/parkedLock';
import type { AlertSignals } from './alertSignals';

/** After a warning, data must flow this long before the next one, so an unstable link warns once. */
const STABLE_CONNECTION_DURATION_MS = 60_000;

interface Dependencies extends Pick<Services, 'clock' | 'createUuid'> {
  alertSignals: AlertSignals;
  connection: Pick<Connection, 'store'>;
  parkedLock: ParkedLock;
}

/** Sends a signal when the connection of a moving car leaves `live`, because no alert can fire without frames. */
export function startDataLossWarning({
  alertSignals,
  clock,
  connection,
  createUuid,
  parkedLock,
}: Dependencies): void {
  let liveStartTimeMs = 0;
  let hasWarned = false;

  connection.store.subscribe(({ status }, { status: previousStatus }) => {
    if (status === previousStatus) return;
    if (status === 'live') liveStartTimeMs = clock.getMonotonicMs();
    if (previousStatus !== 'live') return;

    if (clock.getMonotonicMs() - liveStartTimeMs >= STABLE_CONNECTION_DURATION_MS) hasWarned = false;
    if (hasWarned || !parkedLock.store.getState().isMoving) return;
    hasWarned = true;
    alertSignals.sendSignal({
      id: createUuid(),
      title: 'Engine data has stopped',
      body: "You won't get alerts until it is back. Watch the car's own gauges.",
    });
  });
}
