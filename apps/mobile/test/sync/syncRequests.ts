import { interceptRequests, type RequestInterceptor } from '../../dev/fakes/interceptRequests';
import type { NodeServices } from '../../dev/nodeServices';

/** Logs the sync requests of `services`, and lets a test fail or delay them. Call it before the runtime starts. */
export function observeSyncRequests(services: NodeServices) {
  const sentMethodNames: string[] = [];
  const sendUnchanged: RequestInterceptor = (sendRequest) => sendRequest();
  let interceptor = sendUnchanged;
  services.syncApi = interceptRequests(services.syncApi, (sendRequest, request) => {
    sentMethodNames.push(request.methodName);
    return interceptor(sendRequest, request);
  });

  function interceptAll(nextInterceptor: RequestInterceptor) {
    interceptor = nextInterceptor;
  }

  /** Passes one call of `methodName` to `handleRequest`, after `skippedCallCount` calls that are left alone. */
  function interceptOnce(methodName: string, handleRequest: RequestInterceptor, skippedCallCount = 0) {
    let callIndex = 0;
    interceptAll((sendRequest, request) => {
      const isTarget = request.methodName === methodName && callIndex++ === skippedCallCount;
      return isTarget ? handleRequest(sendRequest, request) : sendRequest();
    });
  }

  return {
    sentMethodNames,
    interceptAll,
    interceptOnce,
    clearLog: () => void sentMethodNames.splice(0),
    stopIntercepting: () => interceptAll(sendUnchanged),
    failOnce: (methodName: string, error: Error, skippedCallCount = 0) =>
      interceptOnce(methodName, () => Promise.reject(error), skippedCallCount),
    /** Runs `action` while the next call of `methodName` is in flight. */
    runDuring: (methodName: string, action: () => unknown) =>
      interceptOnce(methodName, async (sendRequest) => {
        const response = await sendRequest();
        await action();
        return response;
      }),
  };
}
