import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useStoreWhileVisible } from '../../ui/screenVisibility';
import { usePreference } from '../preferences/usePreference';
import { formatAlertTitle } from './alertText';
import { TEST_ALERT_TITLE } from './testAlert';

/** Returns a title with the current value for each active alert whose channel has one, newest first. */
export function useAlertBannerTitles(): string[] {
  const { alertMonitor, liveGauges, testAlert } = useRuntime();
  const units = usePreference('units');
  const activeAlerts = useStore(alertMonitor.store, (state) => state.activeAlerts);
  const isTestActive = useStore(testAlert.store, (state) => state.isActive);
  const titles = useStoreWhileVisible(
    liveGauges.store,
    useShallow(({ gauges }) =>
      activeAlerts.flatMap(({ channel }) => {
        const { value } = gauges[channel];
        return value === null ? [] : [formatAlertTitle(channel, value, units)];
      }),
    ),
  );
  return isTestActive ? [...titles, TEST_ALERT_TITLE] : titles;
}
