import type { AlertEvent } from '../../alerts/alertEvent';
import type { DriveSamples } from '../driveSamples';
import type { YieldToEventLoop } from '../yieldToEventLoop';
import { findAlerts } from './findAlerts';
import { findDataGaps } from './findDataGaps';
import { findFaults } from './findFaults';
import { findOilPressureDips } from './findOilPressureDips';
import { findPulls } from './findPulls';
import { type Highlight, HIGHLIGHT_KINDS, type HighlightKind, MAX_HIGHLIGHTS_PER_KIND } from './highlight';
import { getRpmGain } from './rpmRise';

/** Ranks highlights of one kind. The highest are kept when there are too many. */
function getSignificance(highlight: Highlight): number {
  if (highlight.kind === 'fullThrottlePull') return getRpmGain(highlight);
  if (highlight.kind === 'oilPressureDip') return 1 - highlight.minPressure / highlight.medianPressure;
  return highlight.endMs - highlight.startMs;
}

/** Returns the highlights of a drive: most severe kind first, and in time order within a kind. */
export async function findHighlights(
  samples: DriveSamples,
  alertEvents: readonly AlertEvent[],
  yieldToEventLoop: YieldToEventLoop,
): Promise<{ highlights: Highlight[]; omittedHighlightCount: number }> {
  const finders: Record<HighlightKind, () => Highlight[] | Promise<Highlight[]>> = {
    alert: () => findAlerts(samples, alertEvents, yieldToEventLoop),
    fault: () => findFaults(samples),
    oilPressureDip: () => findOilPressureDips(samples, yieldToEventLoop),
    fullThrottlePull: () => findPulls(samples, yieldToEventLoop),
    dataGap: () => findDataGaps(samples, yieldToEventLoop),
  };

  const highlights: Highlight[] = [];
  let omittedHighlightCount = 0;
  for (const kind of HIGHLIGHT_KINDS) {
    const candidates = await finders[kind]();
    await yieldToEventLoop();
    const retained = candidates
      .sort((first, second) => getSignificance(second) - getSignificance(first))
      .slice(0, MAX_HIGHLIGHTS_PER_KIND)
      .sort((first, second) => first.startMs - second.startMs);
    highlights.push(...retained);
    omittedHighlightCount += candidates.length - retained.length;
  }
  return { highlights, omittedHighlightCount };
}
