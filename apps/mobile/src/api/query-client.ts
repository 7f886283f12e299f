import { isPermanentRefusal, type ApiError } from '@shuttle/domain/contract/errors';
import type { Topic } from '@shuttle/domain/contract/live';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** The topic says which server events make the query stale. */
    queryKey: readonly [Topic | 'device' | 'places', ...unknown[]];
    queryMeta: { isPersisted?: boolean; selectStoredData?: (data: never) => unknown };
  }
}

const RETRY_INTERVAL_MS = 15_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // With 'always', a request without a connection fails at once. It never waits and fires later.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5000,
      // A failure shows at once, with saved data if there is any, and is retried in the background.
      retry: false,
      refetchInterval: ({ state: { error } }) =>
        error !== null && !isPermanentRefusal(error) && RETRY_INTERVAL_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** A charge changes what the account owes, and can pause a standing reservation. */
const DEPENDENT_TOPICS: Partial<Record<Topic, Topic[]>> = { charges: ['account', 'bookings'] };

export async function refreshTopic(topic: Topic): Promise<void> {
  const refreshes = [topic, ...(DEPENDENT_TOPICS[topic] ?? [])].map(async (staleTopic) => {
    // Invalidation alone would reuse a first fetch that began before the change.
    await queryClient.cancelQueries({ queryKey: [staleTopic] });
    await queryClient.invalidateQueries({ queryKey: [staleTopic] });
  });
  await Promise.all(refreshes);
}
