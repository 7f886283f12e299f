import { once } from 'node:events';
import {
  LIVE_SOCKET_PATH,
  serverMessage,
  type ClientMessage,
  type ServerMessage,
} from '@shuttle/domain/contract/live';
import { WebSocket } from 'ws';

/** Opens the live socket and records what the server sends. `ip` is sent as a proxy would send it. */
export async function openSocket(server: { url: string }, { ip }: { ip?: string } = {}) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_SOCKET_PATH, {
    headers: ip ? { 'x-forwarded-for': ip } : {},
  });
  const messages: ServerMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data: Buffer) =>
    messages.push(serverMessage.parse(JSON.parse(data.toString()))),
  );
  await once(socket, 'open');

  let readCount = 0;
  /** Skips unread messages until one of this type. */
  async function readMessage<Type extends ServerMessage['type']>(type: Type) {
    for (;;) {
      if (readCount === messages.length)
        await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });
      const message = messages[readCount++];
      if (message?.type === type) return message as Extract<ServerMessage, { type: Type }>;
    }
  }

  const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));

  /** Resolves once the server has answered every earlier message. */
  async function waitForPong(): Promise<void> {
    sendMessage({ type: 'ping' });
    await readMessage('pong');
  }

  return { socket, messages, closeCode, sendMessage, readMessage, waitForPong };
}

export async function openAuthenticatedSocket(
  server: { url: string },
  { token }: { token: string },
) {
  const client = await openSocket(server);
  client.sendMessage({ type: 'authenticate', token });
  await client.readMessage('ready');
  return client;
}
