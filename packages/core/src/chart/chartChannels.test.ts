import { buildAlertEvent } from '../../test/buildAlertEvent';
import { buildMinMaxOverview } from '../../test/chartFixtures';
import { toDriveSamples } from '../../test/sampleColumns';
import type { Highlight } from '../drives/highlights/highlight';
import { addHighlightLane, getDefaultLaneKeys, getRecordedChannels, toggleLaneKey } from './chartChannels';

const OVERVIEW = buildMinMaxOverview(
  toDriveSamples({ battery: [13.9], gear: [3], oilTemp: [null], boost: [1], rpm: [900] }),
);

describe('getRecordedChannels', () => {
  it('offers only the channels with data', () => {
    expect(getRecordedChannels(OVERVIEW)).toEqual({
      mainKeys: ['rpm', 'boost', 'battery'],
      extraKeys: ['gear'],
    });
  });
});

describe('getDefaultLaneKeys', () => {
  it('takes the first recorded channels', () => {
    expect(getDefaultLaneKeys(OVERVIEW, [], 2)).toEqual(['rpm', 'boost']);
  });

  it('includes a channel that raised an alert', () => {
    const alertEvent = buildAlertEvent({ channel: 'battery' });

    expect(getDefaultLaneKeys(OVERVIEW, [alertEvent], 2)).toEqual(['rpm', 'battery']);
  });
});

describe('toggleLaneKey', () => {
  it('adds a channel in lane order', () => {
    expect(toggleLaneKey(['rpm', 'battery'], 'boost')).toEqual(['rpm', 'boost', 'battery']);
  });

  it('removes a channel that has a lane', () => {
    expect(toggleLaneKey(['rpm', 'battery'], 'rpm')).toEqual(['battery']);
  });
});

describe('addHighlightLane', () => {
  it('adds the lane of an alert', () => {
    expect(addHighlightLane(OVERVIEW, ['rpm'], { kind: 'alert', channel: 'battery' } as Highlight)).toEqual([
      'rpm',
      'battery',
    ]);
  });

  it('adds no lane for a channel that was not recorded', () => {
    expect(addHighlightLane(OVERVIEW, ['rpm'], { kind: 'fault', bitIndex: 7 } as Highlight)).toEqual(['rpm']);
  });
});
