import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Lets `app.close()` end as soon as the requests in flight do. Node would also wait for their
 * keep-alive connections, and for connections that never sent a request.
 */
export function registerConnectionDrain(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let isClosing = false;

  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (isClosing) socket.destroy();
  });

  app.addHook('preClose', (done) => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    done();
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });

  // A download that began before the close has already announced keep-alive.
  app.addHook('onResponse', (request, _reply, done) => {
    if (isClosing) request.socket.destroySoon();
    done();
  });
}
