/** The most recent minute of notifications, grouped by second so that adding and expiring are constant work. */
const HISTORY_SECOND_COUNT = 60;

export interface RawNotification {
  timeMs: number;
  bytes: Uint8Array;
}

interface SecondBucket {
  secondIndex: number;
  frameCount: number;
  notifications: RawNotification[];
}

interface NotificationHistory {
  addNotification: (notification: RawNotification, frameCount: number) => void;
  /** The minute up to the latest notification, however long ago that arrived. */
  listNotifications: () => RawNotification[];
  isEmpty: () => boolean;
  /** Valid frames in each of the 60 complete seconds before `timeMs`, oldest first. */
  getFrameRates: (timeMs: number) => number[];
}

export function createNotificationHistory(): NotificationHistory {
  let buckets: SecondBucket[] = [];

  function getOrAddBucket(secondIndex: number): SecondBucket {
    const latestBucket = buckets.at(-1);
    if (latestBucket?.secondIndex === secondIndex) return latestBucket;

    const newBucket: SecondBucket = { secondIndex, frameCount: 0, notifications: [] };
    buckets = buckets.filter((bucket) => bucket.secondIndex >= secondIndex - HISTORY_SECOND_COUNT);
    buckets.push(newBucket);
    return newBucket;
  }

  return {
    addNotification(notification, frameCount) {
      const bucket = getOrAddBucket(Math.floor(notification.timeMs / 1_000));
      bucket.frameCount += frameCount;
      bucket.notifications.push(notification);
    },
    listNotifications() {
      const notifications = buckets.flatMap((bucket) => bucket.notifications);
      const startTimeMs = (notifications.at(-1)?.timeMs ?? 0) - HISTORY_SECOND_COUNT * 1_000;
      return notifications.filter(({ timeMs }) => timeMs >= startTimeMs);
    },
    isEmpty: () => buckets.length === 0,
    getFrameRates(timeMs) {
      const firstSecondIndex = Math.floor(timeMs / 1_000) - HISTORY_SECOND_COUNT;
      const frameCounts = new Map(buckets.map(({ secondIndex, frameCount }) => [secondIndex, frameCount]));
      return Array.from(
        { length: HISTORY_SECOND_COUNT },
        (_, offset) => frameCounts.get(firstSecondIndex + offset) ?? 0,
      );
    },
  };
}
