import { setUpTestServer } from '../../test/setUpTestServer';
import { createRateLimiter } from './rateLimiter';

const server = setUpTestServer();

it.each([
  ['passwordFailuresPerIp', 100, 900_000],
  ['codeAttemptsPerIp', 100, 900_000],
  ['dailyCodesPerEmail', 20, 86_400_000],
] as const)('limits %s to %i concurrent requests in %i ms', async (name, maxCount, retryAfterMs) => {
  const { countRequest } = createRateLimiter({ database: server.database, clock: { getEpochMs: () => 0 } });

  const results = await Promise.allSettled(
    Array.from({ length: maxCount + 1 }, () => countRequest(name, 'subject')),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 429, retryAfterMs } },
  ]);
});
