import type { QueryKey } from '@tanstack/react-query';
import {
  ACCOUNT_KEY_PREFIX,
  deviceStorage,
  listKeys,
  readEntry,
  writeEntry,
} from '../storage/device-storage';
import { queryClient } from './query-client';

const QUERY_KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}query/`;

type StoredQuery = { queryKey: QueryKey; data: unknown };

/** Options for a query that must open after a cold start with no connection. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

/**
 * Loads the stored queries before the first render, and stores each later result at once. Each has
 * its own entry and no expiry, so a failed refresh or a long weekend loses nothing.
 */
export function persistQueries(): void {
  const cache = queryClient.getQueryCache();
  for (const key of listKeys(QUERY_KEY_PREFIX)) {
    const { queryKey, data } = readEntry(key) as StoredQuery;
    cache
      .build(queryClient, { queryKey, ...PERSISTED })
      .setData(data, { manual: true, updatedAt: 0 });
  }

  cache.subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (!meta?.isPersisted) return;
    const key = QUERY_KEY_PREFIX + queryHash;
    if (event.type === 'removed') deviceStorage.remove(key);
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    try {
      const data = meta.selectStoredData?.(state.data as never) ?? state.data;
      writeEntry(key, { queryKey, data } satisfies StoredQuery);
    } catch (error) {
      // A browser's quota can be smaller than a large city's places. The data stays in memory.
      console.warn(`Could not store ${key}`, error);
    }
  });
}
