import * as v from 'valibot';

import { minMaxOverviewSchema } from '../chart/minMaxOverview';
import { HIGHLIGHT_KINDS, highlightSchema, MAX_HIGHLIGHTS_PER_KIND } from './highlights/highlight';
import { skippedChecksSchema } from './highlights/skippedChecks';
import { routeSchema } from './route';

/** What Drive detail needs for its first complete picture without reading a chunk. Every part is bounded in size. */
export const driveOverviewSchema = v.object({
  minMax: minMaxOverviewSchema,
  route: routeSchema,
  /** Most severe kind first, and in time order within a kind. */
  highlights: v.pipe(v.array(highlightSchema), v.maxLength(HIGHLIGHT_KINDS.length * MAX_HIGHLIGHTS_PER_KIND)),
  /** The highlights beyond `MAX_HIGHLIGHTS_PER_KIND`. */
  omittedHighlightCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  /** The result of `findSkippedChecks`. */
  skippedChecks: skippedChecksSchema,
});

export type DriveOverview = v.InferOutput<typeof driveOverviewSchema>;
