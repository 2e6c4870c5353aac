import { formatTimeOfDay } from '@engine-telemetry/core/format/dates';
import { DateTime } from 'luxon';

import type { CompanionSnapshot } from '../../../services/companionDisplay';
import { DEFAULT_TITLE } from '../buildSnapshot';
import { COLORS, DASHBOARD_URL, selectKeyValues, styleValue, type StyledValue } from './styledValue';

/** The widget's name in app.config.ts, on both platforms. */
export const WIDGET_NAME = 'EngineWidget';

export interface WidgetContent {
  title: string;
  /** Empty until the first connection. A small widget shows the first two. */
  values: StyledValue[];
  /** Shown instead of empty `values`. */
  emptyText: string;
  footer: string;
  url: string;
  backgroundColor: string;
  textColor: string;
  footerColor: string;
}

export const NEVER_CONNECTED_CONTENT: WidgetContent = {
  title: DEFAULT_TITLE,
  values: [],
  emptyText: 'No readings yet',
  footer: 'Tap to connect your car',
  url: DASHBOARD_URL,
  backgroundColor: COLORS.background,
  textColor: COLORS.text,
  footerColor: COLORS.textMuted,
};

/** `hasDate` is for content that may still be on screen after midnight, when a time alone would mislead. */
export function buildWidgetContent(
  { title, lastConnection }: CompanionSnapshot,
  { hasDate }: { hasDate: boolean },
): WidgetContent {
  if (lastConnection === null) return { ...NEVER_CONNECTED_CONTENT, title };
  const { isOngoing, readAt, values } = lastConnection;
  const date = DateTime.fromMillis(readAt, { locale: 'en-US' }).toFormat('d LLL');
  const time = hasDate ? `${date} ${formatTimeOfDay(readAt)}` : formatTimeOfDay(readAt);
  return {
    ...NEVER_CONNECTED_CONTENT,
    title,
    values: selectKeyValues(values).map(styleValue),
    footer: `${isOngoing ? 'Updated' : 'Last connected'} ${time}`,
  };
}

/** Returns the content for now and, when the last connection was today, the dated content from midnight. */
export function buildWidgetTimeline(snapshot: CompanionSnapshot): { date: Date; props: WidgetContent }[] {
  const now = DateTime.fromMillis(snapshot.capturedAt);
  const datedContent = buildWidgetContent(snapshot, { hasDate: true });
  const readAt = snapshot.lastConnection?.readAt;
  if (readAt === undefined || !now.hasSame(DateTime.fromMillis(readAt), 'day')) {
    return [{ date: now.toJSDate(), props: datedContent }];
  }
  return [
    { date: now.toJSDate(), props: buildWidgetContent(snapshot, { hasDate: false }) },
    { date: now.plus({ days: 1 }).startOf('day').toJSDate(), props: datedContent },
  ];
}
