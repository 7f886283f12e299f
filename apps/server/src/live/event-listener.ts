import type { Topic } from '@shuttle/domain/contract/live';
import type pg from 'pg';
import pTimeout from 'p-timeout';
import { connectClient } from '../database/connect';
import type { VanState } from '../tracking/load-tracking';

/** What app.publish_event sends. A null `user_id` means everyone. */
export type DatabaseEvent =
  | { type: 'changed'; topic: Topic; user_id: string | null }
  | ({ type: 'position'; run_id: string } & VanState);

export type EventListener = { isConnected: () => boolean; stop: () => Promise<void> };

type Handlers = {
  onEvent: (event: DatabaseEvent) => void;
  /** Any database login may send any text to the channel. */
  onInvalidEvent: () => void;
  /** Events are lost until the connection is back. */
  onDisconnect: () => void;
};

const CHECK_INTERVAL_MS = 1000;
const CHECK_TIMEOUT_MS = 10_000;

/** Keeps one connection listening for the events of every server and of the console. */
export async function startEventListener(url: string, handlers: Handlers): Promise<EventListener> {
  let client: pg.Client | null = null;
  let pendingCheck: Promise<void> | null = null;

  async function closeConnection(lostClient: pg.Client | null): Promise<void> {
    if (lostClient === null || lostClient !== client) return;
    client = null;
    handlers.onDisconnect();
    await lostClient.end();
  }

  function receiveNotification({ payload = '' }: pg.Notification): void {
    try {
      handlers.onEvent(JSON.parse(payload) as DatabaseEvent);
    } catch {
      handlers.onInvalidEvent();
    }
  }

  async function openConnection(): Promise<void> {
    const newClient = await connectClient(url);
    newClient.on('end', () => void closeConnection(newClient));
    newClient.on('notification', receiveNotification);
    try {
      await pTimeout(newClient.query('listen shuttle_event'), { milliseconds: CHECK_TIMEOUT_MS });
    } catch (error) {
      await newClient.end();
      throw error;
    }
    client = newClient;
  }

  // A connection that only listens would never notice a silent network failure.
  async function checkConnection(): Promise<void> {
    const checkedClient = client;
    try {
      if (checkedClient)
        await pTimeout(checkedClient.query('select'), { milliseconds: CHECK_TIMEOUT_MS });
      else await openConnection();
    } catch {
      await closeConnection(checkedClient);
    }
    pendingCheck = null;
  }

  await openConnection();
  const timer = setInterval(() => (pendingCheck ??= checkConnection()), CHECK_INTERVAL_MS);

  return {
    isConnected: () => client !== null,
    stop: async () => {
      clearInterval(timer);
      await pendingCheck;
      await closeConnection(client);
    },
  };
}
