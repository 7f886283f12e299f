import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy that can cut and refuse connections. Its `url` replaces `targetUrl`. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const targetHost = target.hostname.replace(/^\[|\]$/g, '');
  const targetPort = Number(target.port || defaultPort);
  const clientSockets = new Set<Socket>();
  let outageCount = 0;
  let refusedCount = 0;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (outageCount > 0) {
      refusedCount++;
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect({ host: targetHost, port: targetPort, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      targetSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections(): void {
    for (const socket of clientSockets) socket.destroy();
  }

  /** Cuts every connection, and refuses new ones until `work` ends. Outages may overlap. */
  async function runWithOutage(work: () => Promise<unknown>): Promise<void> {
    outageCount++;
    cutConnections();
    try {
      await work();
    } finally {
      outageCount--;
    }
  }

  function stop(): void {
    server.close();
    cutConnections();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    getConnectionCount: () => clientSockets.size,
    getRefusedCount: () => refusedCount,
    cutConnections,
    runWithOutage,
    stop,
  };
}
export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
