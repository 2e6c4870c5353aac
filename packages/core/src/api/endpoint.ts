/** An endpoint is declared once. The server validates requests with it, and clients validate responses. */
import * as v from 'valibot';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` segment is an entry of `params`. */
  path: string;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  response: v.GenericSchema;
}

export type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: one property for each request part that the endpoint declares. */
export type EndpointInput<TEndpoint extends Endpoint> = {
  [TPart in RequestPart & keyof TEndpoint]: v.InferInput<NonNullable<TEndpoint[TPart]>>;
};

export type EndpointResponse<TEndpoint extends Endpoint> = v.InferOutput<TEndpoint['response']>;

/** The response of an endpoint that answers 204 No Content. */
export const noContentSchema = v.void();

/** The body of every 4xx and 5xx response. `message` is user-facing; `field` is the dot path of the invalid input. */
export const errorResponseSchema = v.object({
  error: v.object({ message: v.string(), field: v.nullable(v.string()) }),
});

export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
