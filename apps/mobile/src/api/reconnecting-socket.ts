import { HEARTBEAT_INTERVAL_MS } from '@shuttle/domain/contract/live';

const MIN_RECONNECT_DELAY_MS = 1000;
// Random, so that the riders of a stopped server do not all reconnect at once.
const RECONNECT_JITTER_MS = 5000;

type Handlers = {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
  /** Must send something that the server answers. */
  sendHeartbeat: () => void;
};

/** A WebSocket that replaces itself when it closes or goes silent, until `close` is called. */
export function openReconnectingSocket(url: string, handlers: Handlers) {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isAwaitingReply = false;

  function discardSocket(): void {
    const discarded = socket;
    socket = null;
    clearTimeout(reconnectTimer);
    discarded?.close();
    handlers.onClose();
  }

  function scheduleReconnect(): void {
    discardSocket();
    reconnectTimer = setTimeout(
      connectIfClosed,
      MIN_RECONNECT_DELAY_MS + Math.random() * RECONNECT_JITTER_MS,
    );
  }

  function connectIfClosed(): void {
    if (socket) return;
    const newSocket = new WebSocket(url);
    socket = newSocket;
    isAwaitingReply = false;
    newSocket.addEventListener('open', () => socket === newSocket && handlers.onOpen());
    newSocket.addEventListener('close', () => socket === newSocket && scheduleReconnect());
    newSocket.addEventListener('message', (event) => {
      if (socket !== newSocket) return;
      isAwaitingReply = false;
      handlers.onMessage(String(event.data));
    });
  }

  // A socket that dies in a tunnel reports nothing, so a missing reply is the only sign.
  function checkHeartbeat(): void {
    if (!socket) return;
    if (isAwaitingReply) {
      scheduleReconnect();
      return;
    }
    isAwaitingReply = true;
    handlers.sendHeartbeat();
  }

  function sendText(text: string): void {
    // React Native throws on a send while connecting.
    if (socket?.readyState === WebSocket.OPEN) socket.send(text);
  }

  function close(): void {
    clearInterval(heartbeatTimer);
    discardSocket();
  }

  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  connectIfClosed();
  return { sendText, connectIfClosed, close };
}
