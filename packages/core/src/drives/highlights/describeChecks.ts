import { formatCount } from '../../format/numbers';
import type { DriveOverview } from '../driveOverview';
import { isProblem } from './highlight';
import type { CheckKey } from './skippedChecks';

const CHECK_NAMES: Record<CheckKey, string> = {
  oilTemp: 'oil temperature',
  coolantTemp: 'coolant temperature',
  oilPress: 'low oil pressure',
  battery: 'low voltage',
  lambda: 'lean mixture',
  boost: 'overboost',
  fault: 'ECU faults',
  oilPressureDip: 'oil pressure dips',
  fullThrottlePull: 'full-throttle pulls',
};

/** Each text is null when it does not apply. */
interface ChecksDescription {
  noProblemsText: string | null;
  skippedChecksText: string | null;
  omittedText: string | null;
}

/** Hermes has no Intl.ListFormat. */
function formatList(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** Returns the notes that accompany a drive's list of highlights. */
export function describeChecks(overview: Omit<DriveOverview, 'route'>): ChecksDescription {
  const { minMax, highlights, skippedChecks, omittedHighlightCount } = overview;
  if (Object.keys(minMax).length === 0) {
    const skippedChecksText = 'This drive has no engine data, so nothing could be checked.';
    return { noProblemsText: null, skippedChecksText, omittedText: null };
  }
  const hasProblems = highlights.some(isProblem);
  const skippedNames = formatList(skippedChecks.map((checkKey) => CHECK_NAMES[checkKey]));
  return {
    noProblemsText: hasProblems ? null : 'No problems found',
    skippedChecksText: skippedNames === '' ? null : `Not checked, for lack of a sensor: ${skippedNames}.`,
    omittedText:
      omittedHighlightCount === 0
        ? null
        : `${formatCount(omittedHighlightCount, 'smaller highlight')} not listed.`,
  };
}
