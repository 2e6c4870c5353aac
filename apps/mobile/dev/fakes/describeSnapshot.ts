import { describeValue, selectKeyValues } from '../../src/features/companions/content/styledValue';
import { buildLiveActivityContent } from '../../src/features/companions/content/liveActivityContent';
import { buildNotificationContent } from '../../src/features/companions/content/notificationContent';
import { buildWatchPayload } from '../../src/features/companions/content/watchPayload';
import { buildWidgetContent } from '../../src/features/companions/content/widgetContent';
import type {
  CompanionDisplayKind,
  CompanionSnapshot,
  CompanionValue,
} from '../../src/services/companionDisplay';

function describeValues(values: CompanionValue[]): string {
  return values.map(describeValue).join(' · ');
}

function getLines(kind: CompanionDisplayKind, snapshot: CompanionSnapshot): (string | null)[] {
  switch (kind) {
    case 'watch': {
      const { isLive, primaryTile, tileRows } = buildWatchPayload(snapshot);
      return isLive
        ? [snapshot.alertText, describeValues([primaryTile, ...tileRows.flat()])]
        : ['No engine data'];
    }
    case 'liveActivity': {
      if (snapshot.status === 'away') return ['Not shown'];
      const { title, statusText } = buildLiveActivityContent(snapshot).current;
      return [`${title} · ${statusText}`, describeValues(selectKeyValues(snapshot.values))];
    }
    case 'ongoingNotification': {
      const { title, body } = buildNotificationContent(snapshot);
      return [snapshot.alertText, title, body];
    }
    case 'widget': {
      const { emptyText, footer } = buildWidgetContent(snapshot, { hasDate: false });
      const values = snapshot.lastConnection?.values;
      return [values ? describeValues(selectKeyValues(values)) : emptyText, footer];
    }
  }
}

/** Returns the lines of text that the display of `kind` shows for `snapshot`. */
export function describeSnapshot(kind: CompanionDisplayKind, snapshot: CompanionSnapshot): string {
  return getLines(kind, snapshot).filter(Boolean).join('\n');
}
