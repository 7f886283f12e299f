import type { InputArguments } from '@shuttle/domain/api-client';
import { getConfig } from '@shuttle/domain/contract/config';
import type { Endpoint, EndpointInput } from '@shuttle/domain/contract/endpoint';
import type { Page } from '@shuttle/domain/contract/fields';
import type { Topic } from '@shuttle/domain/contract/live';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi } from './client';
import { refreshTopic } from './query-client';
import { PERSISTED } from './query-persistence';

export function useConfigQuery() {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => callApi(getConfig),
    ...PERSISTED,
    staleTime: 60_000,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

function selectFirstPage<Item>({ pages, pageParams }: InfiniteData<Item>): InfiniteData<Item> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Only the first page is stored, because a refresh fetches every loaded page in turn. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (query: { after?: string }) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ after: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...PERSISTED,
    meta: { ...PERSISTED.meta, selectStoredData: selectFirstPage },
  });
}

/** Calls an endpoint, and stays pending until the queries of `topic` show the result. */
export function useApiMutation<E extends Endpoint>(endpoint: E, topic: Topic) {
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => callApi(endpoint, ...([input] as InputArguments<E>)),
    onSuccess: () => refreshTopic(topic),
  });
}

/** Gives a retry of the same request the same id, so that a lost reply duplicates nothing. */
export function useRequestId() {
  const latest = useRef<{ content: string; id: string } | null>(null);

  function getRequestId(request: unknown): string {
    const content = JSON.stringify(request);
    if (latest.current?.content !== content) latest.current = { content, id: randomUUID() };
    return latest.current.id;
  }

  return { getRequestId };
}
