import type { CompanionSnapshot } from '../../../services/companionDisplay';
import { COLORS, describeValue } from './styledValue';

export interface NotificationContent {
  title: string;
  body: string;
  subtitle?: string;
  color: string;
  recordingStartedAt: number | null;
}

export const WAITING_CONTENT: NotificationContent = {
  title: 'Waiting for your car',
  body: 'Alerts start as soon as it connects.',
  color: COLORS.accent,
  recordingStartedAt: null,
};

/** A collapsed notification has two short lines, so each holds two of the four values. */
export function buildNotificationContent(snapshot: CompanionSnapshot): NotificationContent {
  const { status, alertText, values, recordingStartedAt } = snapshot;
  const content = { ...WAITING_CONTENT, subtitle: alertText ?? snapshot.title, recordingStartedAt };
  if (status !== 'live') return content;
  return {
    ...content,
    title: [values.oilTemp, values.coolantTemp].map(describeValue).join(' · '),
    body: [values.boost, values.rpm].map(describeValue).join(' · '),
    color: alertText === null ? COLORS.accent : COLORS.dangerFill,
  };
}
