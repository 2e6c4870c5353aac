/** The one HTTP function of the phone and the web dashboard. It rejects only with the classes of `apiErrors`. */
import * as v from 'valibot';

import { ApiError, NetworkError, RequestTimeoutError, UnreadableResponseError } from './apiErrors';
import { errorResponseSchema, type Endpoint, type EndpointInput, type EndpointResponse } from './endpoint';

const REQUEST_TIMEOUT_MS = 15_000;

type RequestBody = string | Uint8Array<ArrayBuffer>;

interface FetchOptions<TSignal> {
  method: string;
  headers: Record<string, string>;
  body: RequestBody | undefined;
  signal: TSignal;
}

interface FetchResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  text: () => Promise<string>;
}

export interface ApiClientOptions<TSignal> {
  /** The server's origin, or an empty string for the page's own origin. */
  baseUrl: string;
  fetch: (url: string, options: FetchOptions<NoInfer<TSignal>>) => Promise<FetchResponse>;
  /** `AbortSignal.timeout` */
  createTimeoutSignal: (timeoutMs: number) => TSignal;
  /** When present, request bodies are sent with `Content-Encoding: gzip`. */
  gzipText?: (text: string) => Uint8Array<ArrayBuffer>;
}

export interface ApiClient {
  sendRequest: <TEndpoint extends Endpoint>(
    endpoint: TEndpoint,
    input: EndpointInput<TEndpoint> & { sessionToken?: string },
  ) => Promise<EndpointResponse<TEndpoint>>;
}

type UrlValues = Record<string, string | number | undefined>;

interface RequestInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  sessionToken?: string;
}

interface ReceivedResponse {
  status: number;
  retryAfterMs: number | null;
  text: string;
}

/** Returns the path and query string of a request. */
export function formatRequestPath(path: string, { params = {}, query = {} }: RequestInput): string {
  const filledPath = path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return queryPairs.length === 0 ? filledPath : `${filledPath}?${queryPairs.join('&')}`;
}

/** `Retry-After` is a number of seconds or a date. A date is measured from the server's own `Date` header. */
function getRetryAfterMs(headers: FetchResponse['headers']): number | null {
  const retryAfter = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1_000
    : Date.parse(retryAfter) - Date.parse(headers.get('date') ?? '');
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

function parseBody<TSchema extends v.GenericSchema>(
  schema: TSchema,
  { status, retryAfterMs, text }: ReceivedResponse,
): v.InferOutput<TSchema> {
  try {
    return v.parse(schema, status === 204 ? undefined : JSON.parse(text), { abortEarly: true });
  } catch (cause) {
    throw new UnreadableResponseError({ status, retryAfterMs, cause });
  }
}

export function createApiClient<TSignal extends { aborted: boolean }>({
  baseUrl,
  fetch,
  createTimeoutSignal,
  gzipText,
}: ApiClientOptions<TSignal>): ApiClient {
  const origin = baseUrl.replace(/\/+$/, '');

  function encodeBody(value: unknown): { headers: Record<string, string>; body: RequestBody | undefined } {
    if (value === undefined) return { headers: {}, body: undefined };
    const headers = { 'Content-Type': 'application/json' };
    const json = JSON.stringify(value);
    if (gzipText === undefined) return { headers, body: json };
    return { headers: { ...headers, 'Content-Encoding': 'gzip' }, body: gzipText(json) };
  }

  async function fetchResponse({ method, path }: Endpoint, input: RequestInput): Promise<ReceivedResponse> {
    const { headers, body } = encodeBody(input.body);
    if (input.sessionToken !== undefined) headers.Authorization = `Bearer ${input.sessionToken}`;
    const signal = createTimeoutSignal(REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(origin + formatRequestPath(path, input), {
        method,
        headers,
        body,
        signal,
      });
      return {
        status: response.status,
        retryAfterMs: getRetryAfterMs(response.headers),
        text: await response.text(),
      };
    } catch (cause) {
      // The messages name the path pattern, because a URL can hold a share token.
      if (signal.aborted) {
        throw new RequestTimeoutError(`${method} ${path} exceeded ${REQUEST_TIMEOUT_MS} ms`, { cause });
      }
      throw new NetworkError(`${method} ${path} got no response`, { cause });
    }
  }

  return {
    async sendRequest(endpoint, input) {
      const response = await fetchResponse(endpoint, input as RequestInput);
      if (response.status < 400) return parseBody(endpoint.response, response);
      const { error } = parseBody(errorResponseSchema, response);
      throw new ApiError({ ...error, status: response.status, retryAfterMs: response.retryAfterMs });
    },
  };
}
