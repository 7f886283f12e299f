import {
  LIVE_SOCKET_PATH,
  serverMessage,
  type ClientMessage,
  type ServerMessage,
} from '@shuttle/domain/contract/live';
import { createStore } from 'zustand';
import { readToken } from '../platform/token-store';
import { getApiUrl } from './client';
import { useConnectivity } from './connectivity';
import { openReconnectingSocket } from './reconnecting-socket';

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
  const socket = openReconnectingSocket(getApiUrl().replace(/^http/, 'ws') + LIVE_SOCKET_PATH, {
    onOpen: sendToken,
    onMessage: receiveMessage,
    onClose: () => setSocketReady(false),
    sendHeartbeat: () => sendIfReady({ type: 'ping' }),
  });

  function sendToken(): void {
    try {
      const message: ClientMessage = { type: 'authenticate', token: readToken() ?? '' };
      socket.sendText(JSON.stringify(message));
    } catch {
      // The keychain is locked. The socket stays silent, so it is replaced.
    }
  }

  function sendIfReady(message: ClientMessage): void {
    if (useConnectivity.getState().isSocketReady) socket.sendText(JSON.stringify(message));
  }

  function sendWatchedRun(): void {
    sendIfReady({ type: 'watch', run_id: getWatchedRunId() });
  }

  function receiveMessage(text: string): void {
    // A newer server may send message types that this version does not know.
    const { data: message } = serverMessage.safeParse(JSON.parse(text));
    if (message?.type === 'ready') {
      setSocketReady(true);
      sendWatchedRun();
    }
    if (message) onMessage(message);
  }

  const unsubscribe = watchStore.subscribe((state, previousState) => {
    if (getWatchedRunId(state) !== getWatchedRunId(previousState)) sendWatchedRun();
  });
  return {
    connectIfClosed: socket.connectIfClosed,
    close: () => {
      unsubscribe();
      socket.close();
    },
  };
}
