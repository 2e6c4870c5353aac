import { createLiveActivity } from 'expo-widgets';

import { buildLiveActivityContent } from '../../features/companions/content/liveActivityContent';
import { DASHBOARD_URL } from '../../features/companions/content/styledValue';
import type { AppLifecycle } from '../../services/appLifecycle';
import type { CompanionDisplay } from '../../services/companionDisplay';
import { LiveActivityLayout } from './LiveActivityLayout';

/** Live values are stale after three missed updates. Lost shows no value and receives no periodic update. */
const STALE_DELAY_MS = { live: 15_000, lost: 10 * 60_000 };

function isDisabledInSettings(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
}

export function createLiveActivityDisplay(appLifecycle: AppLifecycle): CompanionDisplay {
  const factory = createLiveActivity('EngineActivity', LiveActivityLayout);
  return {
    kind: 'liveActivity',
    async showSnapshot(snapshot) {
      // The system owns this list: an activity outlives the process, and the user or the 8 h limit can end it.
      const activities = factory.getInstances();
      if (snapshot.status === 'away') {
        await Promise.all(activities.map((activity) => activity.end('immediate')));
        return;
      }

      const content = buildLiveActivityContent(snapshot);
      const staleDate = new Date(snapshot.capturedAt + STALE_DELAY_MS[snapshot.status]);
      if (activities.length > 0) {
        await Promise.all(activities.map((activity) => activity.update(content, staleDate)));
        return;
      }

      if (snapshot.status !== 'live' || !appLifecycle.isInForeground()) return;
      try {
        factory.start(content, DASHBOARD_URL, staleDate);
      } catch (error) {
        if (!isDisabledInSettings(error)) throw error;
      }
    },
  };
}
