import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from './contract/endpoint';
import { ApiError, errorBody } from './contract/errors';

export type TransportRequest = {
  method: Endpoint['method'];
  path: string;
  headers: Record<string, string>;
  body: string | undefined;
};

/** Performs one HTTP exchange. The caller supplies it, which keeps this package free of I/O. */
export type Transport = (request: TransportRequest) => Promise<{ status: number; text: string }>;

export type InputArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? []
  : [input: EndpointInput<E>];

export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  ...input: InputArguments<E>
) => Promise<EndpointOutput<E>>;

function parseError(status: number, text: string): ApiError {
  try {
    const { code, message } = errorBody.parse(JSON.parse(text));
    return new ApiError(status, code, message);
  } catch {
    // A proxy or captive portal answered in the server's stead.
    return new ApiError(502, 'unavailable', "Can't reach the service. Try again in a moment.");
  }
}

export function createApiClient(
  transport: Transport,
  getToken: () => string | null = () => null,
): ApiClient {
  return async <E extends Endpoint>(endpoint: E, ...[input]: InputArguments<E>) => {
    const parts: { params?: unknown; query?: unknown; body?: unknown } = input ?? {};
    const token = endpoint.access === 'public' ? null : getToken();
    const { status, text } = await transport({
      method: endpoint.method,
      path: buildRequestPath(endpoint, parts),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(endpoint.body && { 'content-type': 'application/json' }),
      },
      body: endpoint.body && JSON.stringify(parts.body),
    });
    if (status >= 400) throw parseError(status, text);
    return endpoint.response?.parse(
      endpoint.contentType ? text : JSON.parse(text),
    ) as EndpointOutput<E>;
  };
}
