import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';

interface Dependencies extends Pick<Services, 'appLifecycle' | 'notifier' | 'reportError'> {
  connection: Pick<Connection, 'store'>;
}

/** Requests notification permission when data first arrives, because alerts are on without a visit to their screen. */
export function startNotificationPrompt({
  appLifecycle,
  connection,
  notifier,
  reportError,
}: Dependencies): void {
  async function requestUndeterminedPermission(): Promise<void> {
    if ((await notifier.getPermissionStatus()) === 'undetermined') await notifier.requestPermission();
  }

  connection.store.subscribe(({ status }, { status: previousStatus }) => {
    if (status !== 'live' || previousStatus === 'live' || !appLifecycle.isInForeground()) return;
    requestUndeterminedPermission().catch((error: unknown) =>
      reportError('requestNotificationPermission', error),
    );
  });
}
