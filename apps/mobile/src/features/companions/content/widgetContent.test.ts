import { createSnapshot, LAST_CONNECTION } from '../../../../test/companions/createSnapshot';
import { buildWidgetTimeline } from './widgetContent';

function listFooters(snapshotInput) {
  return buildWidgetTimeline(createSnapshot(snapshotInput)).map(({ date, props }) => [
    date.toISOString(),
    props.footer,
  ]);
}

it("adds the date to today's connection from midnight", () => {
  expect(listFooters({ isLive: false })).toEqual([
    ['2027-01-08T14:45:00.000Z', 'Last connected 14:44'],
    ['2027-01-09T00:00:00.000Z', 'Last connected 8 Jan 14:44'],
  ]);
});

it("shows the date of an earlier day's connection", () => {
  expect(listFooters({ isLive: false, capturedAt: Date.parse('2027-01-11T09:00:00Z') })).toEqual([
    ['2027-01-11T09:00:00.000Z', 'Last connected 8 Jan 14:44'],
  ]);
});

it('says when the values of an ongoing connection were read', () => {
  const [firstEntry] = listFooters({ lastConnection: { ...LAST_CONNECTION, isOngoing: true } });

  expect(firstEntry).toEqual(['2027-01-08T14:45:00.000Z', 'Updated 14:44']);
});

it.each([LAST_CONNECTION, null])('holds no null, which iOS cannot store (%#)', (lastConnection) => {
  expect(JSON.stringify(buildWidgetTimeline(createSnapshot({ lastConnection })))).not.toContain('null');
});
