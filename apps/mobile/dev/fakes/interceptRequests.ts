type RequestMethod = (...parameters: never[]) => Promise<unknown>;

export type RequestInterceptor = (
  sendRequest: () => Promise<unknown>,
  request: { methodName: string; parameters: unknown[] },
) => Promise<unknown>;

/** Returns a copy of `client` whose every call passes through `interceptor`. */
export function interceptRequests<Client extends Record<keyof Client, RequestMethod>>(
  client: Client,
  interceptor: RequestInterceptor,
): Client {
  const entries = Object.entries<RequestMethod>(client).map(([methodName, method]) => [
    methodName,
    (...parameters: never[]) => interceptor(() => method(...parameters), { methodName, parameters }),
  ]);
  return Object.fromEntries(entries) as Client;
}
