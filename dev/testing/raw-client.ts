import { buildRequestPath, type Endpoint } from '@shuttle/domain/contract/endpoint';
import { request } from 'undici';

export type RawInput = { params?: unknown; query?: unknown; body?: unknown };

type RawRequest = {
  method?: string;
  token?: string;
  headers?: Record<string, string>;
  body?: string;
};

/** Sends exactly what it is given, and returns the response whatever its status. */
export async function sendRequest(
  server: { url: string },
  path: string,
  { method = 'GET', token, headers, body }: RawRequest = {},
) {
  const response = await request(server.url + path, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    text: await response.body.text(),
  };
}

/** Calls an endpoint with input that may break its contract. */
export function sendCall(
  server: { url: string },
  { endpoint, token, input }: { endpoint: Endpoint; token?: string; input: RawInput },
) {
  const body = JSON.stringify(input.body);
  return sendRequest(server, buildRequestPath(endpoint, input), {
    method: endpoint.method,
    token,
    body,
  });
}

/** For example "GET /bookings/{id}", as OpenAPI writes the path. */
export function getOperationName({ method, path }: Endpoint): string {
  return `${method} ${path.replace(/:(\w+)/g, '{$1}')}`;
}
