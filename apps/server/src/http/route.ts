import type { Endpoint, EndpointOutput, ParsedInput } from '@shuttle/domain/contract/endpoint';
import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateSession, type User } from '../accounts/sessions';
import type { Services } from '../services';
import { describeEndpoint } from './openapi';
import { createRequestLimiter, getNetworkKey } from './request-limit';

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null;
  }
}

/** What a handler receives: the services, the validated input and the caller. */
export type RequestContext<E extends Endpoint> = Services &
  ParsedInput<E> & {
    user: E['access'] extends 'public' ? null : User;
    getNetwork: () => string;
  };

/** The JSON of a large `Value`, sent as it is. It must hold only the fields of the contract. */
export class SerializedJson<Value> {
  declare readonly valueType: Value;
  readonly bytes: Buffer;

  constructor(json: string) {
    this.bytes = Buffer.from(json);
  }
}

type Handler<E extends Endpoint> = (
  context: RequestContext<E>,
) => Promise<EndpointOutput<E> | SerializedJson<EndpointOutput<E>>>;

type Route = { endpoint: Endpoint; handler: (context: never) => Promise<unknown> };

export function defineRoute<E extends Endpoint>(endpoint: E, handler: NoInfer<Handler<E>>): Route {
  return { endpoint, handler };
}

export const MAX_USER_REQUESTS_PER_MINUTE = 1200;
const MAX_PUBLIC_REQUESTS_PER_MINUTE = 60_000;

export function registerRoutes(app: FastifyInstance, services: Services, routes: Route[]): void {
  const limitSession = createRequestLimiter(MAX_USER_REQUESTS_PER_MINUTE);
  const limitUser = createRequestLimiter(MAX_USER_REQUESTS_PER_MINUTE);
  const limitNetwork = createRequestLimiter(MAX_PUBLIC_REQUESTS_PER_MINUTE);

  async function authorizeRequest(request: FastifyRequest, { access }: Endpoint): Promise<void> {
    if (access === 'public') return limitNetwork(getNetworkKey(request.ip));

    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const claims = services.tokens.verify(token);
    // The session is counted first, so that a revoked token cannot use up its owner's allowance.
    await limitSession(claims.sid);
    request.user = await authenticateSession(services.db, claims);
    await limitUser(claims.sub);
    if (access !== 'user' && access !== request.user.role) {
      throw new ApiError(403, 'wrong_role', `Only a ${access} can do this.`);
    }
  }

  app.decorateRequest('user', null);
  for (const { endpoint, handler } of routes) {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: describeEndpoint(endpoint),
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        await authorizeRequest(request, endpoint);
      },
      handler: async (request, reply) => {
        const { params, query, body, user } = request;
        const getNetwork = () => getNetworkKey(request.ip);
        const result = await handler({
          ...services,
          params,
          query,
          body,
          user,
          getNetwork,
        } as never);

        if (!endpoint.response) return reply.code(204).send();
        reply.type(`${endpoint.contentType ?? 'application/json'}; charset=utf-8`);
        return result instanceof SerializedJson ? result.bytes : result;
      },
    });
  }
}
