import { ServerResponse, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

type UpgradeHandler = (request: FastifyRequest, head: Buffer) => void;

/** Sends upgrade requests through Fastify's router, so that `request.ip` follows TRUSTED_PROXIES. */
export function registerUpgradeRoute(
  app: FastifyInstance,
  path: string,
  handleUpgrade: UpgradeHandler,
): void {
  const headsByRequest = new WeakMap<IncomingMessage, Buffer>();

  app.server.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    // Node removes its own error listener from an upgraded socket.
    socket.on('error', () => socket.destroy());
    const response = new ServerResponse(request);
    try {
      response.assignSocket(socket);
    } catch {
      // An earlier pipelined request still owns the socket.
      socket.destroy();
      return;
    }
    response.setHeader('connection', 'close').on('finish', () => socket.destroySoon());
    headsByRequest.set(request, head);
    app.routing(request, response);
  });

  app.get(path, { schema: { hide: true } }, (request, reply) => {
    const head = headsByRequest.get(request.raw);
    if (!head) throw new ApiError(400, 'invalid_input', 'upgrade: Expected a WebSocket handshake.');
    reply.hijack();
    reply.raw.detachSocket(request.socket);
    handleUpgrade(request, head);
  });
}
