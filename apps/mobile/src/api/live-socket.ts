import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_SOCKET_PATH,
  serverMessage,
  type ClientMessage,
  type ServerMessage,
} from '@shuttle/domain/contract/live';
import ReconnectingWebSocket from 'partysocket/ws';
import { createStore } from 'zustand';
import { readToken } from '../platform/token-store';
import { getApiUrl } from './client';
import { useConnectivity } from './connectivity';

const watchStore = createStore<{ watches: { runId: string }[] }>(() => ({ watches: [] }));

function getWatchedRunId({ watches } = watchStore.getState()): string | null {
  return watches.at(-1)?.runId ?? null;
}

/** Asks for a run's positions until the returned function is called. The latest request wins. */
export function watchRun(runId: string): () => void {
  const watch = { runId };
  watchStore.setState(({ watches }) => ({ watches: [...watches, watch] }));
  return () =>
    watchStore.setState(({ watches }) => ({ watches: watches.filter((other) => other !== watch) }));
}

function setSocketReady(isSocketReady: boolean): void {
  useConnectivity.setState({ isSocketReady });
}

/** Keeps an authenticated socket open until `close` is called. */
export function openLiveSocket(onMessage: (message: ServerMessage) => void) {
  const socket = new ReconnectingWebSocket(
    getApiUrl().replace(/^http/, 'ws') + LIVE_SOCKET_PATH,
    null,
    {
      // Random, so that the riders of a stopped server do not all reconnect at once.
      minReconnectionDelay: 1000 + Math.random() * 4000,
      maxReconnectionDelay: 10_000,
      maxEnqueuedMessages: 0,
    },
  );
  let isAwaitingPong = false;

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function sendWatchedRun(): void {
    if (useConnectivity.getState().isSocketReady)
      sendMessage({ type: 'watch', run_id: getWatchedRunId() });
  }

  // A socket that dies in a tunnel reports nothing, so a missing pong is the only sign.
  function checkHeartbeat(): void {
    if (socket.readyState !== socket.OPEN) return;
    if (isAwaitingPong) {
      socket.reconnect();
      return;
    }
    isAwaitingPong = true;
    sendMessage({ type: 'ping' });
  }

  socket.addEventListener('open', () => {
    isAwaitingPong = false;
    try {
      sendMessage({ type: 'authenticate', token: readToken() ?? '' });
    } catch {
      // The keychain is locked. The next heartbeat reconnects.
      isAwaitingPong = true;
    }
  });
  socket.addEventListener('close', () => setSocketReady(false));
  socket.addEventListener('message', (event) => {
    isAwaitingPong = false;
    // A newer server may send message types that this version does not know.
    const { data: message } = serverMessage.safeParse(JSON.parse(String(event.data)));
    if (message?.type === 'ready') {
      setSocketReady(true);
      sendWatchedRun();
    }
    if (message) onMessage(message);
  });

  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  const unsubscribe = watchStore.subscribe((state, previousState) => {
    if (getWatchedRunId(state) !== getWatchedRunId(previousState)) sendWatchedRun();
  });
  return {
    reconnectIfClosed: () => {
      if (socket.readyState === socket.CLOSED) socket.reconnect();
    },
    close: () => {
      clearInterval(heartbeatTimer);
      unsubscribe();
      socket.close();
      setSocketReady(false);
    },
  };
}
