import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';

/** A call, a voice assistant or a change of audio route pauses the tone, and the system may not resume it. */
const RESUME_INTERVAL_MS = 3_000;

type AlarmCause = AlertChannelKey | 'test';

/** Plays the alarm tone while it has at least one cause. */
export interface Alarm {
  store: StoreApi<{ causes: AlarmCause[] }>;
  addCause: (cause: AlarmCause) => void;
  removeCause: (cause: AlarmCause) => void;
  silenceAlarm: () => void;
}

interface Dependencies extends Pick<Services, 'alarmPlayer' | 'clock' | 'reportError'> {
  preferences: Preferences;
}

export function createAlarm({ alarmPlayer, clock, reportError, preferences }: Dependencies): Alarm {
  const store = createStore<{ causes: AlarmCause[] }>(() => ({ causes: [] }));
  let cancelResuming: CancelTimer | undefined;

  function startTone(): void {
    alarmPlayer.startAlarm().catch((error: unknown) => reportError('startAlarm', error));
  }

  function setCauses(causes: AlarmCause[]): void {
    const wasSounding = store.getState().causes.length > 0;
    const isSounding = causes.length > 0;
    store.setState({ causes });
    if (isSounding === wasSounding) return;
    if (isSounding) {
      startTone();
      cancelResuming = clock.startInterval(startTone, RESUME_INTERVAL_MS);
    } else {
      cancelResuming?.();
      alarmPlayer.stopAlarm().catch((error: unknown) => reportError('stopAlarm', error));
    }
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
