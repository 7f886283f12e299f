import { LIVE_SOCKET_PATH } from '@shuttle/domain/contract/live';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer, type ServerOptions, type WebSocket } from 'ws';
import type { Metrics } from '../http/metrics';
import { getNetworkKey } from '../http/request-limit';
import { registerUpgradeRoute } from '../http/upgrade';
import type { Services } from '../services';
import { Connection, type ConnectionIndex } from './connection';
import { startEventListener, type DatabaseEvent, type EventListener } from './event-listener';
import { SetMap } from './set-map';

export const MAX_MESSAGE_BYTES = 2048;
const IDLE_CHECK_INTERVAL_MS = 1000;
const CLOSE_TIMEOUT_MS = 2000;

/** Accepts sockets, and hands each database event to the connections that it concerns. */
export async function registerLiveSocket(
  app: FastifyInstance,
  services: Services,
  metrics: Metrics,
): Promise<EventListener> {
  const connections = new Set<Connection>();
  const index: ConnectionIndex = {
    byUserId: new SetMap(),
    byRunId: new SetMap(),
    unauthenticatedByNetwork: new SetMap(),
  };

  function dispatchEvent(event: DatabaseEvent): void {
    if (event.type === 'position') {
      for (const watcher of index.byRunId.get(event.run_id))
        watcher.receivePosition(event.run_id, event);
      return;
    }
    if (event.topic === 'routes') services.jobs.wake('refresh_prices');
    const recipients = event.user_id ? index.byUserId.get(event.user_id) : connections;
    for (const recipient of recipients) recipient.receiveChange(event.topic);
  }

  const eventListener = await startEventListener(services.settings.DATABASE_URL, {
    onEvent: dispatchEvent,
    onInvalidEvent: () => services.logger.warn('ignored an invalid shuttle_event notification'),
    onDisconnect: () => {
      for (const connection of connections) connection.requestReconnect();
    },
  });

  const options: ServerOptions & { closeTimeout: number } = {
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    clientTracking: false,
  };
  const server = new WebSocketServer(options);

  function acceptSocket(socket: WebSocket, network: string): void {
    const connection = new Connection(socket, services, index, network);
    connections.add(connection);
    metrics.openSockets.inc();
    socket.on('message', (data: Buffer) => connection.receiveMessage(data.toString()));
    socket.on('ping', () => connection.enforceRateLimit());
    socket.on('pong', () => connection.enforceRateLimit());
    socket.on('error', ({ code }: NodeJS.ErrnoException) =>
      services.logger.debug({ code }, 'socket error'),
    );
    socket.on('close', () => {
      connections.delete(connection);
      connection.removeFromIndex();
      metrics.openSockets.dec();
    });
    if (eventListener.isConnected()) connection.addToIndex();
    else connection.requestReconnect();
  }

  registerUpgradeRoute(app, LIVE_SOCKET_PATH, (request, head) => {
    const network = getNetworkKey(request.ip);
    server.handleUpgrade(request.raw, request.socket, head, (socket) =>
      acceptSocket(socket, network),
    );
  });

  const idleTimer = setInterval(() => {
    const nowMs = Date.now();
    for (const connection of connections) connection.closeIfIdle(nowMs);
  }, IDLE_CHECK_INTERVAL_MS);
  app.addHook('preClose', async () => {
    clearInterval(idleTimer);
    await eventListener.stop();
  });
  return eventListener;
}
