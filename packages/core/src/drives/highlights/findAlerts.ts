import type { AlertEvent } from '../../alerts/alertEvent';
import { ALERT_RULES, isBeyondThreshold } from '../../alerts/alertRules';
import { clampValue } from '../../format/numbers';
import type { DriveSamples } from '../driveSamples';
import { getRangeStatistics } from '../rangeStatistics';
import { findRuns, getRangeDurationMs, type SampleRange } from '../sampleRanges';
import { SAMPLE_INTERVAL_MS } from '../sampleTiming';
import type { YieldToEventLoop } from '../yieldToEventLoop';
import type { HighlightOfKind } from './highlight';
import { toHighlightInterval } from './highlightInterval';

/** Returns the samples during which the rule had to hold for `event` to fire, cut to the drive. */
function getOnsetRange(event: AlertEvent, sampleCount: number): SampleRange {
  const toIndex = (elapsedMs: number): number =>
    clampValue(Math.floor(elapsedMs / SAMPLE_INTERVAL_MS), 0, sampleCount);
  const { durationMs } = ALERT_RULES[event.channel];
  return { startIndex: toIndex(event.elapsedMs - durationMs), endIndex: toIndex(event.elapsedMs) };
}

/**
 * Returns the runs beyond the threshold that belong to `event`. The hysteresis is not stored, but a later run that
 * is long enough to fire and has no event of its own shows that the alert had not re-armed.
 */
function findAlertRuns(
  samples: DriveSamples,
  event: AlertEvent,
  nextEvent: AlertEvent | undefined,
): SampleRange[] {
  const { columns, sampleCount } = samples;
  const { preconditions, durationMs } = ALERT_RULES[event.channel];
  const onset = getOnsetRange(event, sampleCount);
  const endIndex = nextEvent === undefined ? sampleCount : getOnsetRange(nextEvent, sampleCount).startIndex;
  const values = columns[event.channel];
  let runs = findRuns({ startIndex: onset.startIndex, endIndex }, (index) =>
    isBeyondThreshold(event.channel, values?.[index] ?? NaN, event.threshold),
  );
  for (const { channelKey, above } of preconditions) {
    runs = runs.flatMap((run) => findRuns(run, (index) => (columns[channelKey]?.[index] ?? NaN) > above));
  }
  const lastRunIndex = runs.findLastIndex(
    (run) => run.startIndex <= onset.endIndex || getRangeDurationMs(run) > durationMs + SAMPLE_INTERVAL_MS,
  );
  return runs.slice(0, lastRunIndex + 1);
}

function toAlertHighlight(
  samples: DriveSamples,
  event: AlertEvent,
  runs: SampleRange[],
): HighlightOfKind<'alert'> {
  const { channel, threshold } = event;
  const { comparison, durationMs } = ALERT_RULES[channel];
  const selectWorst = comparison === 'below' ? Math.min : Math.max;
  const runExtremes = runs.map((run) => {
    const statistics = getRangeStatistics(samples, channel, run);
    return statistics === null ? event.value : selectWorst(statistics.min, statistics.max);
  });
  // The alert monitor sees every frame, so `event.value` can be worse than any sample.
  const worstValue = selectWorst(event.value, ...runExtremes);
  const worstRun = runs[runExtremes.indexOf(worstValue)];
  const onset = getOnsetRange(event, samples.sampleCount);
  return {
    kind: 'alert',
    ...toHighlightInterval(
      { startIndex: (runs[0] ?? onset).startIndex, endIndex: (runs.at(-1) ?? onset).endIndex },
      worstRun && samples.columns[channel]?.indexOf(worstValue, worstRun.startIndex),
    ),
    channel,
    threshold,
    worstValue,
    beyondThresholdMs:
      runs.length === 0 ? durationMs : runs.reduce((sum, run) => sum + getRangeDurationMs(run), 0),
  };
}

/** Returns one highlight per alert event, even when its samples are damaged. */
export async function findAlerts(
  samples: DriveSamples,
  alertEvents: readonly AlertEvent[],
  yieldToEventLoop: YieldToEventLoop,
): Promise<HighlightOfKind<'alert'>[]> {
  const events = [...alertEvents].sort((first, second) => first.elapsedMs - second.elapsedMs);
  const highlights: HighlightOfKind<'alert'>[] = [];
  for (const [index, event] of events.entries()) {
    const nextEvent = events.slice(index + 1).find(({ channel }) => channel === event.channel);
    highlights.push(toAlertHighlight(samples, event, findAlertRuns(samples, event, nextEvent)));
    await yieldToEventLoop();
  }
  return highlights;
}
