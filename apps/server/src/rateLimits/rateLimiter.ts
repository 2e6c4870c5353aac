/** Fixed-window counters in PostgreSQL, so a limit holds across processes and restarts. Sync has no limit. */
import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { hashToken } from '../tokens';

const RATE_LIMITS = {
  passwordFailuresPerEmail: { maxCount: 10, windowMs: 15 * MINUTE_MS, label: 'attempts' },
  passwordFailuresPerIp: { maxCount: 100, windowMs: 15 * MINUTE_MS, label: 'attempts' },
  codeAttemptsPerIp: { maxCount: 100, windowMs: 15 * MINUTE_MS, label: 'attempts' },
  codesPerIp: { maxCount: 60, windowMs: HOUR_MS, label: 'codes requested' },
  hourlyCodesPerEmail: { maxCount: 5, windowMs: HOUR_MS, label: 'codes requested' },
  dailyCodesPerEmail: { maxCount: 20, windowMs: DAY_MS, label: 'codes requested' },
  invitationsPerOwner: { maxCount: 20, windowMs: DAY_MS, label: 'invitations' },
};

type RateLimitName = keyof typeof RATE_LIMITS;

interface RateLimiter {
  /** Counts one request of `subject`, and throws a 429 error when that exceeds the limit. */
  countRequest: (name: RateLimitName, subject: string) => Promise<void>;
  /** Takes back one counted request. Counting first keeps concurrent requests within the limit. */
  refundRequest: (name: RateLimitName, subject: string) => Promise<void>;
}

function formatDelay(delayMs: number): string {
  const relativeTimeFormat = new Intl.RelativeTimeFormat('en-GB');
  return delayMs > HOUR_MS
    ? relativeTimeFormat.format(Math.ceil(delayMs / HOUR_MS), 'hour')
    : relativeTimeFormat.format(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

export function createRateLimiter({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): RateLimiter {
  return {
    async countRequest(name, subject) {
      const { maxCount, windowMs, label } = RATE_LIMITS[name];
      const nowEpochMs = clock.getEpochMs();
      const isWindowOpen = sql`rate_limits.expires_at > ${nowEpochMs}`;
      const { requestCount, expiresAt } = await database
        .insertInto('rateLimits')
        .values({ name, subjectHash: hashToken(subject), requestCount: 1, expiresAt: nowEpochMs + windowMs })
        .onConflict((conflict) =>
          conflict.columns(['name', 'subjectHash']).doUpdateSet({
            requestCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.request_count + 1 ELSE 1 END`,
            expiresAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
          }),
        )
        .returning(['requestCount', 'expiresAt'])
        .executeTakeFirstOrThrow();
      if (requestCount <= maxCount) return;

      const retryAfterMs = expiresAt - nowEpochMs;
      const message = `Too many ${label}. Try again ${formatDelay(retryAfterMs)}.`;
      throw new ApiError({ status: 429, message, retryAfterMs });
    },

    async refundRequest(name, subject) {
      await database
        .updateTable('rateLimits')
        .set({ requestCount: sql`greatest(request_count - 1, 0)` })
        .where('name', '=', name)
        .where('subjectHash', '=', hashToken(subject))
        .execute();
    },
  };
}
