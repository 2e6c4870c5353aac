import { getReachability, sendMessage, watchEvents } from 'react-native-watch-connectivity';

import { buildWatchPayload } from '../../features/companions/content/watchPayload';
import type { CompanionDisplay } from '../../services/companionDisplay';

function sendPayload(payload: string): Promise<unknown> {
  return new Promise((resolve, reject) => sendMessage({ payload }, resolve, reject));
}

export function createWatchDisplay(): CompanionDisplay {
  return {
    kind: 'watch',
    async showSnapshot(snapshot) {
      // The reachability event reports only changes, so it would miss a watch app that was open before launch.
      if (!(await getReachability())) return;
      try {
        // A property list cannot hold null, so the payload is one JSON string.
        await sendPayload(JSON.stringify(buildWatchPayload(snapshot)));
      } catch (error) {
        // Lowering the wrist during a send fails it, which is no fault.
        if (await getReachability()) throw error;
      }
    },
    subscribeToRequests: (listener) => watchEvents.addListener('message', () => listener()),
  };
}
