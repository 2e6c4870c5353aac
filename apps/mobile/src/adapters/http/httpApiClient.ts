import { createApiClient, type ApiClient } from '@engine-telemetry/core/api/apiClient';
import { gzip } from 'pako';

interface HttpOptions {
  serverUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
}

/** On Android, `text()` of Expo's fetch never settles after an abort or a connection loss during the body. */
function readTextUntilAborted(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new Error('The signal aborted before the response body ended'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

export function createHttpApiClient({ serverUrl, fetch }: HttpOptions): ApiClient {
  return createApiClient({
    baseUrl: serverUrl,
    createTimeoutSignal: (timeoutMs: number) => AbortSignal.timeout(timeoutMs),
    // A low memLevel ends a block sooner, so each sample column gets a Huffman table that fits its digits.
    gzipText: (text) => gzip(text, { memLevel: 4 }),
    async fetch(url, options) {
      const response = await fetch(url, options);
      return {
        status: response.status,
        headers: response.headers,
        text: () => readTextUntilAborted(response, options.signal),
      };
    },
  });
}
