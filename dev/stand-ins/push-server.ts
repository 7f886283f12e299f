import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

type PushMessage = {
  to: string;
  title: string;
  body: string;
  data: { notice_id: string; link: string };
};

const UNREGISTERED = {
  status: 'error',
  message: 'The device is not a registered push notification recipient.',
  details: { error: 'DeviceNotRegistered' },
};

function readBody(request: IncomingMessage): Promise<unknown> {
  return json(
    request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
  );
}

/**
 * Speaks Expo's push protocol on loopback. A token containing "dead-ticket" is refused at once,
 * and one containing "dead-receipt" is accepted and then reported in its receipt.
 */
export async function startPushServer() {
  const messages: PushMessage[] = [];
  const tokensByTicketId = new Map<string, string>();
  let isAvailable = true;

  function issueTicket(message: PushMessage) {
    if (message.to.includes('dead-ticket')) return UNREGISTERED;
    const id = randomUUID();
    tokensByTicketId.set(id, message.to);
    messages.push(message);
    return { status: 'ok', id };
  }

  function getReceipt(ticketId: string) {
    return tokensByTicketId.get(ticketId)?.includes('dead-receipt')
      ? UNREGISTERED
      : { status: 'ok' };
  }

  async function handleRequest(request: IncomingMessage) {
    const body = await readBody(request);
    if (!isAvailable) throw new Error('The push service is unavailable.');
    if (request.url === '/--/api/v2/push/send') return (body as PushMessage[]).map(issueTicket);
    return Object.fromEntries((body as { ids: string[] }).ids.map((id) => [id, getReceipt(id)]));
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      (data) =>
        response.setHeader('content-type', 'application/json').end(JSON.stringify({ data })),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    setAvailable: (available: boolean) => void (isAvailable = available),
  };
}

let sharedPushServer: ReturnType<typeof startPushServer> | undefined;

/** One server for the whole process, because expo-server-sdk reads EXPO_BASE_URL only once. */
export async function redirectPushes() {
  sharedPushServer ??= startPushServer();
  const pushServer = await sharedPushServer;
  process.env.EXPO_BASE_URL = pushServer.url;
  return pushServer;
}
