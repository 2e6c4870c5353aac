import type { FastifyError, FastifyRequest } from 'fastify';

/** Both list what they log. A URL can hold a share token, and a pg error holds row values or its client. */
export const logSerializers = {
  req: (request: FastifyRequest): Record<string, unknown> => ({
    method: request.method,
    route: request.routeOptions.url,
    remoteAddress: request.ip,
  }),
  err: ({
    name,
    code,
    message,
    stack = '',
  }: FastifyError): Record<'type' | 'code' | 'message' | 'stack', string> => ({
    type: name,
    code,
    message,
    stack,
  }),
};
