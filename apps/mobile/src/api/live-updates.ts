import type { ServerMessage, Topic } from '@shuttle/domain/contract/live';
import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { useConnectivity } from './connectivity';
import { openLiveSocket } from './live-socket';
import { queryClient, refreshTopic } from './query-client';

const POLLED_TOPICS: Topic[] = ['tracking', 'bookings', 'runs', 'notices'];

function handleMessage(message: ServerMessage): void {
  // Events may have been missed while the socket was closed.
  if (message.type === 'ready') void queryClient.invalidateQueries();
  if (message.type === 'changed') void refreshTopic(message.topic);
  if (message.type === 'tracking')
    queryClient.setQueryData(['tracking', message.tracking.run_id], message.tracking);
  // The same refusal over HTTP ends the session or shows on the tracking screen.
  if (message.type === 'error')
    void refreshTopic(message.code === 'unauthenticated' ? 'account' : 'tracking');
}

function pollWhileSocketIsClosed(): void {
  if (useConnectivity.getState().isSocketReady || !focusManager.isFocused()) return;
  for (const topic of POLLED_TOPICS)
    void queryClient.invalidateQueries({ queryKey: [topic] }, { cancelRefetch: false });
}

/** Keeps the signed-in account's queries current. Returns a function that stops doing so. */
export function startLiveUpdates(): () => void {
  const socket = openLiveSocket(handleMessage);
  const pollTimer = setInterval(pollWhileSocketIsClosed, FIX_INTERVAL_MS);

  const appStateListener = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') socket.connectIfClosed();
  });
  const networkListener = addNetworkStateListener(({ isConnected = true }) => {
    onlineManager.setOnline(isConnected);
    useConnectivity.setState({ isServerReachable: isConnected });
    if (isConnected) socket.connectIfClosed();
  });

  return () => {
    socket.close();
    clearInterval(pollTimer);
    appStateListener.remove();
    networkListener.remove();
  };
}
