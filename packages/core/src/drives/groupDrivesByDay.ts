import { formatDayHeading } from '../format/dates';

interface DayGroup<Item> {
  /** Unique among the groups: "Today", "Sun 3 January". */
  heading: string;
  drives: Item[];
}

/** Splits `drives`, which are sorted by `startedAt`, into the days of the device's time zone. */
export function splitDrivesByDay<Item extends { startedAt: number }>(
  drives: readonly Item[],
): { dayStartedAt: number; drives: Item[] }[] {
  const days: { dayStartedAt: number; drives: Item[] }[] = [];
  for (const drive of drives) {
    // This runs per row of a long list, where luxon is too slow on the phone.
    const dayStartedAt = new Date(drive.startedAt).setHours(0, 0, 0, 0);
    const day = days.at(-1);
    if (day?.dayStartedAt === dayStartedAt) day.drives.push(drive);
    else days.push({ dayStartedAt, drives: [drive] });
  }
  return days;
}

/** Like `splitDrivesByDay`, with each day's heading. */
export function groupDrivesByDay<Item extends { startedAt: number }>(
  drives: readonly Item[],
  nowEpochMs: number,
): DayGroup<Item>[] {
  return splitDrivesByDay(drives).map((day) => ({
    heading: formatDayHeading(day.dayStartedAt, nowEpochMs),
    drives: day.drives,
  }));
}
