/** Registers the endpoints that core declares. A handler receives validated input and returns the declared response. */
import type { User } from '@engine-telemetry/core/api/authEndpoints';
import type { Endpoint, EndpointResponse, RequestPart } from '@engine-telemetry/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type * as v from 'valibot';

import { createUnauthenticatedError } from './httpErrors';
import { parseInput } from './parseInput';

const REQUEST_PARTS: RequestPart[] = ['params', 'query', 'body'];

type ParsedInput<TEndpoint extends Endpoint> = {
  [TPart in RequestPart & keyof TEndpoint]: v.InferOutput<NonNullable<TEndpoint[TPart]>>;
};

type Handler<TEndpoint extends Endpoint, TContext = unknown> = (
  input: ParsedInput<TEndpoint> & TContext & { request: FastifyRequest; reply: FastifyReply },
) => Promise<EndpointResponse<TEndpoint>>;

export type FindRequestUser = (request: FastifyRequest) => Promise<User | null>;

export interface Router {
  addPublicRoute: <TEndpoint extends Endpoint>(endpoint: TEndpoint, handler: Handler<TEndpoint>) => void;
  /** Without a valid session the route answers 401 before it reads the body. */
  addUserRoute: <TEndpoint extends Endpoint>(
    endpoint: TEndpoint,
    handler: Handler<TEndpoint, { user: User }>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit'>,
  ) => void;
}

function parseRequest<TEndpoint extends Endpoint>(
  endpoint: TEndpoint,
  request: FastifyRequest,
): ParsedInput<TEndpoint> {
  const input: Partial<Record<RequestPart, unknown>> = {};
  for (const part of REQUEST_PARTS) {
    const schema = endpoint[part];
    if (schema !== undefined) input[part] = parseInput(schema, request[part], part);
  }
  return input;
}

export function createRouter(app: FastifyInstance, findRequestUser: FindRequestUser): Router {
  app.decorateRequest('user', null);

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const user = await findRequestUser(request);
    if (user === null) throw createUnauthenticatedError();
    request.setDecorator('user', user);
  }

  function addRoute<TEndpoint extends Endpoint>(
    endpoint: TEndpoint,
    handler: Handler<TEndpoint>,
    options?: RouteShorthandOptions,
  ): void {
    app.route({
      ...options,
      method: endpoint.method,
      url: endpoint.path,
      async handler(request, reply) {
        const response: unknown = await handler({ ...parseRequest(endpoint, request), request, reply });
        return reply.status(response === undefined ? 204 : 200).send(response);
      },
    });
  }

  return {
    addPublicRoute: addRoute,
    addUserRoute(endpoint, handler, options) {
      addRoute(endpoint, (input) => handler({ ...input, user: input.request.getDecorator<User>('user') }), {
        ...options,
        onRequest: authenticateRequest,
      });
    },
  };
}
