import { createApiClient, type ApiClientOptions } from './apiClient';
import { ApiError, isTransientError } from './apiErrors';
import { authEndpoints } from './authEndpoints';
import { driveEndpoints } from './driveEndpoints';

const ERROR_BODY = JSON.stringify({ error: { message: 'Refused.', field: 'email' } });

function createClientFixture(result: Response | Error, overrides?: Partial<ApiClientOptions<AbortSignal>>) {
  const fetch = jest.fn(() =>
    result instanceof Response ? Promise.resolve(result) : Promise.reject(result),
  );
  const { sendRequest } = createApiClient({
    baseUrl: 'https://telemetry.example.com/',
    fetch,
    createTimeoutSignal: () => new AbortController().signal,
    ...overrides,
  });
  return { fetch, sendRequest };
}

it('encodes path and query parameters', async () => {
  const { fetch, sendRequest } = createClientFixture(Response.json({ chunks: [] }));

  await sendRequest(driveEndpoints.getLinkedChunks, {
    params: { token: 'a/b?' },
    query: { firstChunkIndex: 0, chunkCount: 2 },
  });

  expect(fetch).toHaveBeenCalledWith(
    'https://telemetry.example.com/api/links/a%2Fb%3F/chunks?firstChunkIndex=0&chunkCount=2',
    expect.objectContaining({ method: 'GET', headers: {} }),
  );
});

it('sends the session token and a compressed body', async () => {
  const gzipText = (text: string) => Uint8Array.of(text.length);
  const { fetch, sendRequest } = createClientFixture(new Response(null, { status: 204 }), { gzipText });

  await sendRequest(authEndpoints.deleteAccount, { body: { password: 'secret' }, sessionToken: 'token' });

  expect(fetch).toHaveBeenCalledWith(
    'https://telemetry.example.com/api/account/delete',
    expect.objectContaining({
      headers: {
        Authorization: 'Bearer token',
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: Uint8Array.of(21),
    }),
  );
});

it('rejects with the message and the field of an error response', async () => {
  const { sendRequest } = createClientFixture(new Response(ERROR_BODY, { status: 409 }));

  await expect(sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({
    name: 'ApiError',
    status: 409,
    message: 'Refused.',
    field: 'email',
  });
});

it.each([
  ['120', 120_000],
  ['Sat, 13 Jun 2026 14:00:30 GMT', 30_000],
  ['soon', null],
])('reads Retry-After "%s" as %p ms', async (retryAfter, retryAfterMs) => {
  const headers = { 'Retry-After': retryAfter, Date: 'Sat, 13 Jun 2026 14:00:00 GMT' };
  const { sendRequest } = createClientFixture(new Response(ERROR_BODY, { status: 429, headers }));

  await expect(sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({ retryAfterMs });
});

it.each([200, 401, 502])('treats an HTML page with status %i as unreadable', async (status) => {
  const { sendRequest } = createClientFixture(new Response('<h1>Paddock Wi-Fi</h1>', { status }));

  await expect(sendRequest(authEndpoints.signOut, {})).rejects.toMatchObject({
    name: 'UnreadableResponseError',
    status,
  });
});

it('keeps the cause of a network error', async () => {
  const cause = new TypeError('Network request failed');
  const { sendRequest } = createClientFixture(cause);

  await expect(sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({
    name: 'NetworkError',
    cause,
  });
});

it('reports an abort by the 15 s signal as a timeout, without the share token', async () => {
  const createTimeoutSignal = jest.fn(() => AbortSignal.abort());
  const { sendRequest } = createClientFixture(new Error('Aborted'), { createTimeoutSignal });

  await expect(
    sendRequest(driveEndpoints.getLinkedDrive, { params: { token: 'secret' } }),
  ).rejects.toMatchObject({
    name: 'RequestTimeoutError',
    message: 'GET /api/links/:token exceeded 15000 ms',
  });
  expect(createTimeoutSignal).toHaveBeenCalledWith(15_000);
});

it.each([
  [400, false],
  [401, false],
  [408, true],
  [429, true],
  [503, true],
])('classifies status %i as transient: %p', (status, expected) => {
  expect(isTransientError(new ApiError({ status, message: 'Refused.' }))).toBe(expected);
});
