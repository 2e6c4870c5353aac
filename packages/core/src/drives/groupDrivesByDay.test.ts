import { groupDrivesByDay } from './groupDrivesByDay';

describe('groupDrivesByDay', () => {
  it('starts a group at midnight and tells years apart', () => {
    const drives = ['2027-01-08T14:20Z', '2027-01-08T00:00Z', '2027-01-07T23:59Z', '2026-01-07T10:00Z'].map(
      (time) => ({
        startedAt: Date.parse(time),
      }),
    );

    const groups = groupDrivesByDay(drives, Date.parse('2027-01-08T16:00Z'));

    expect(groups.map((group) => [group.heading, group.drives.length])).toEqual([
      ['Today', 2],
      ['Yesterday', 1],
      ['Wed 7 January 2026', 1],
    ]);
  });
});
