import { ALERT_CHANNEL_KEYS } from '@engine-telemetry/core/alerts/alertEvent';

import { CAPTURED_AT, createSnapshot, OIL_ALERT } from '../../../../test/companions/createSnapshot';
import { buildLiveActivityContent } from './liveActivityContent';

it.each([
  ['every alert', { ...OIL_ALERT, alertChannelKeys: ALERT_CHANNEL_KEYS }],
  ['a lost connection', { isLive: false }],
])('stays 10 percent below the 4 KB limit with the longest vehicle name and %s', (_state, snapshotInput) => {
  const snapshot = createSnapshot({
    ...snapshotInput,
    vehicleName: '🏎'.repeat(40),
    recordingStartedAt: CAPTURED_AT,
  });

  // expo-widgets stores the content as a JSON string inside the state that ActivityKit encodes.
  const activityState = { name: 'EngineActivity', props: JSON.stringify(buildLiveActivityContent(snapshot)) };

  expect(Buffer.byteLength(JSON.stringify(activityState))).toBeLessThan(3_600);
});

it.each([true, false])('holds no null when isLive is %s', (isLive) => {
  expect(JSON.stringify(buildLiveActivityContent(createSnapshot({ isLive })))).not.toContain('null');
});
