import { createApiClient, type ApiClient } from '@engine-telemetry/core/api/apiClient';
import { gzipSync, strToU8 } from 'fflate';

/** Compression blocks the JavaScript thread. The default level 6 takes half as long again to save 3 % more. */
const GZIP_LEVEL = 4;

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
    gzipText: (text) => gzipSync(strToU8(text), { level: GZIP_LEVEL }),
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
