import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';

type AlarmCause = AlertChannelKey | 'test';

/** Plays the alarm tone while it has at least one cause. */
export interface Alarm {
  store: StoreApi<{ causes: AlarmCause[] }>;
  addCause: (cause: AlarmCause) => void;
  removeCause: (cause: AlarmCause) => void;
  silenceAlarm: () => void;
}

interface Dependencies extends Pick<Services, 'alarmPlayer' | 'reportError'> {
  preferences: Preferences;
}

export function createAlarm({ alarmPlayer, reportError, preferences }: Dependencies): Alarm {
  const store = createStore<{ causes: AlarmCause[] }>(() => ({ causes: [] }));

  function setCauses(causes: AlarmCause[]): void {
    const wasSounding = store.getState().causes.length > 0;
    const isSounding = causes.length > 0;
    store.setState({ causes });
    if (isSounding === wasSounding) return;
    const playerCall = isSounding ? alarmPlayer.startAlarm() : alarmPlayer.stopAlarm();
    playerCall.catch((error: unknown) => reportError('playAlarm', error));
  }

  preferences.store.subscribe(({ alarmToneEnabled }) => {
    if (!alarmToneEnabled) setCauses([]);
  });

  return {
    store,
    addCause(cause) {
      if (preferences.store.getState().alarmToneEnabled) setCauses([...store.getState().causes, cause]);
    },
    removeCause(cause) {
      const { causes } = store.getState();
      if (causes.includes(cause)) setCauses(causes.filter((otherCause) => otherCause !== cause));
    },
    silenceAlarm: () => setCauses([]),
  };
}
