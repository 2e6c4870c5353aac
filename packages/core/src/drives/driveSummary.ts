import * as v from 'valibot';

import { ALERT_CHANNEL_KEYS } from '../alerts/alertEvent';
import { finiteNumberSchema } from '../api/fields';
import { MAX_SAMPLE_COUNT } from './sampleTiming';

export const THUMBNAIL_SIZE = 100;
export const MAX_THUMBNAIL_POINT_COUNT = 64;

const statisticSchema = v.nullable(finiteNumberSchema);

function isThumbnailCoordinate(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= THUMBNAIL_SIZE;
}

// v.tuple() allocates result objects per point, and a sync snapshot holds thousands of thumbnails.
function isThumbnailPoint(point: unknown): boolean {
  return (
    Array.isArray(point) &&
    point.length === 2 &&
    isThumbnailCoordinate(point[0]) &&
    isThumbnailCoordinate(point[1])
  );
}

/** A polyline of `[x, y]` points in a square of `THUMBNAIL_SIZE`, with y pointing down. Empty without data. */
const thumbnailSchema = v.pipe(
  v.custom<[x: number, y: number][]>(
    (input) => Array.isArray(input) && input.every(isThumbnailPoint),
    `must be an array of [x, y] points from 0 to ${THUMBNAIL_SIZE}`,
  ),
  v.maxLength(MAX_THUMBNAIL_POINT_COUNT),
);

/** What a list of drives shows. A statistic is null when its channel has no data. */
export const driveSummarySchema = v.object({
  distanceKm: statisticSchema,
  maxSpeed: statisticSchema,
  maxBoost: statisticSchema,
  maxRpm: statisticSchema,
  maxOilTemp: statisticSchema,
  maxCoolantTemp: statisticSchema,
  alertCount: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SAMPLE_COUNT)),
  alertChannels: v.pipe(v.array(v.picklist(ALERT_CHANNEL_KEYS)), v.maxLength(ALERT_CHANNEL_KEYS.length)),
  pullCount: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SAMPLE_COUNT)),
  routeThumbnail: thumbnailSchema,
  speedThumbnail: thumbnailSchema,
});

export type DriveSummary = v.InferOutput<typeof driveSummarySchema>;
