import { buildAlertEvent } from '../../../test/buildAlertEvent';
import { type Columns, repeatValue, toDriveSamples, yieldImmediately } from '../../../test/sampleColumns';
import type { AlertEvent } from '../../alerts/alertEvent';
import { findAlerts } from './findAlerts';

const OIL_ALERT = buildAlertEvent();

function findAlertsIn(columns: Columns, alertEvents: AlertEvent[]) {
  return findAlerts(toDriveSamples(columns), alertEvents, yieldImmediately);
}

describe('findAlerts', () => {
  it('spans the time beyond the threshold and focuses on the worst sample', async () => {
    const oilTemp = [...repeatValue(110, 10), ...repeatValue(121, 30), 123, 120, 110];

    expect(await findAlertsIn({ oilTemp }, [{ ...OIL_ALERT, elapsedMs: 3000 }])).toMatchObject([
      { startMs: 1000, endMs: 4200, focusMs: 4000, worstValue: 123, beyondThresholdMs: 3200 },
    ]);
  });

  it('continues through a fall that did not re-arm, without counting its time', async () => {
    const oilTemp = [...repeatValue(121, 30), ...repeatValue(118, 30), ...repeatValue(124, 30)];

    expect(await findAlertsIn({ oilTemp }, [OIL_ALERT])).toMatchObject([
      { endMs: 9000, worstValue: 124, beyondThresholdMs: 6000 },
    ]);
  });

  it('gives a second event its own highlight', async () => {
    const oilTemp = [...repeatValue(121, 30), ...repeatValue(116, 30), ...repeatValue(124, 30)];

    expect(await findAlertsIn({ oilTemp }, [{ ...OIL_ALERT, elapsedMs: 8000 }, OIL_ALERT])).toMatchObject([
      { startMs: 0, endMs: 3000, worstValue: 121 },
      { startMs: 6000, endMs: 9000, worstValue: 124 },
    ]);
  });

  it('ignores a later spike that is too short to fire', async () => {
    const oilTemp = [...repeatValue(121, 30), ...repeatValue(100, 30), 150];

    expect(await findAlertsIn({ oilTemp }, [OIL_ALERT])).toMatchObject([{ endMs: 3000, worstValue: 121 }]);
  });

  it('takes the lowest oil pressure only from samples above 3,000 rpm', async () => {
    const columns = { oilPress: [...repeatValue(1.3, 9), 1.1, 0.8], rpm: [...repeatValue(5000, 10), 900] };
    const event: AlertEvent = {
      ...OIL_ALERT,
      channel: 'oilPress',
      value: 1.3,
      threshold: 1.5,
      elapsedMs: 750,
    };

    expect(await findAlertsIn(columns, [event])).toMatchObject([
      { worstValue: 1.1, beyondThresholdMs: 1000 },
    ]);
  });

  it('falls back to the event when its samples are missing', async () => {
    expect(await findAlertsIn({ oilTemp: repeatValue(null, 50) }, [OIL_ALERT])).toMatchObject([
      { startMs: 0, endMs: 2000, worstValue: 121, beyondThresholdMs: 2000 },
    ]);
  });
});
