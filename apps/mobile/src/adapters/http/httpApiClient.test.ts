import { gunzipSync } from 'node:zlib';

import { RequestTimeoutError } from '@engine-telemetry/core/api/apiErrors';
import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';

import { createHttpApiClient } from './httpApiClient';

const SERVER_URL = 'https://telemetry.example.com';

afterEach(() => jest.restoreAllMocks());

describe('createHttpApiClient', () => {
  it('sends a body as gzipped UTF-8', async () => {
    const fetch = jest.fn().mockResolvedValue(new Response(null, { status: 204 }));
    const apiClient = createHttpApiClient({ serverUrl: SERVER_URL, fetch });

    await apiClient.sendRequest(authEndpoints.deleteAccount, { body: { password: 'Nürburgring 🏁' } });

    const [, { headers, body }] = fetch.mock.calls[0];
    expect(headers['Content-Encoding']).toBe('gzip');
    expect(gunzipSync(body).toString()).toBe('{"password":"Nürburgring 🏁"}');
  });

  it('times out when the response body never settles', async () => {
    const timeoutController = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    const stalledResponse = {
      status: 200,
      headers: new Headers(),
      text: () => new Promise(() => timeoutController.abort()),
    };
    const apiClient = createHttpApiClient({ serverUrl: SERVER_URL, fetch: async () => stalledResponse });

    await expect(apiClient.sendRequest(authEndpoints.getAccount, {})).rejects.toThrow(RequestTimeoutError);
  });
});
