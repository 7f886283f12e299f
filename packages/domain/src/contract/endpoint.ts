import type { z } from 'zod';

/** Who may call an endpoint. `user` is any signed-in rider or driver. */
export type Access = 'public' | 'user' | 'rider' | 'driver';

/** The one declaration behind server validation, OpenAPI and the app's typed client. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the endpoint answers 204. */
  response?: z.ZodType;
  /** For a response that is text and not JSON. */
  contentType?: string;
};

type InputPart<E extends Endpoint> = Extract<keyof E, 'params' | 'query' | 'body'>;

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [Part in InputPart<E>]: z.input<E[Part]> };

/** What a handler receives, after validation. */
export type ParsedInput<E extends Endpoint> = { [Part in InputPart<E>]: z.output<E[Part]> };

export type EndpointOutput<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Every response carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The path and query string of a call. */
export function buildRequestPath(
  endpoint: Endpoint,
  input: { params?: unknown; query?: unknown },
): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return query.length > 0 ? `${path}?${new URLSearchParams(query).toString()}` : path;
}
