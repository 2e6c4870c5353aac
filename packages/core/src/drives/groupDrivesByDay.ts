import { formatDayHeading } from '../format/dates';

interface DayGroup<Item> {
  /** Unique among the groups: "Today", "Sun 3 January". */
  heading: string;
  drives: Item[];
}

/** Compares in the device's time zone. It runs per row of a long list, where luxon is too slow on the phone. */
function isSameDay(firstEpochMs: number, secondEpochMs: number): boolean {
  return new Date(firstEpochMs).toDateString() === new Date(secondEpochMs).toDateString();
}

/** Groups `drives`, which are sorted by `startedAt`, by the day on which they started. */
export function groupDrivesByDay<Item extends { startedAt: number }>(
  drives: readonly Item[],
  nowEpochMs: number,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const drive of drives) {
    const group = groups.at(-1);
    const previous = group?.drives.at(-1);
    if (group && previous && isSameDay(previous.startedAt, drive.startedAt)) group.drives.push(drive);
    else groups.push({ heading: formatDayHeading(drive.startedAt, nowEpochMs), drives: [drive] });
  }
  return groups;
}
