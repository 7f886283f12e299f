import { isPermanentRefusal } from '@shuttle/domain/contract/errors';
import { getManifest, listRuns, type Manifest } from '@shuttle/domain/contract/runs';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { callApi } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { PERSISTED } from '../../api/query-persistence';
import { useQueuedActions } from './action-queue';
import { applyToManifest, applyToRun } from './apply-queued-actions';

const runsQuery = queryOptions({
  queryKey: ['runs', 'list'],
  queryFn: () => callApi(listRuns),
  ...PERSISTED,
});

/** Null once the run is not this driver's, which also erases the saved passenger list. */
async function fetchManifest(id: string): Promise<Manifest | null> {
  try {
    return await callApi(getManifest, { params: { id } });
  } catch (error) {
    if (isPermanentRefusal(error)) return null;
    throw error;
  }
}

export function getManifestQuery(runId: string) {
  return queryOptions({
    queryKey: ['runs', 'manifest', runId],
    queryFn: () => fetchManifest(runId),
    ...PERSISTED,
  });
}

export function useRuns() {
  const query = useQuery(runsQuery);
  const queue = useQueuedActions();
  return { query, runs: query.data?.map((run) => applyToRun(run, queue)) };
}

export function useManifest(runId: string) {
  const query = useQuery(getManifestQuery(runId));
  const queue = useQueuedActions();
  return { query, manifest: query.data && applyToManifest(query.data, queue) };
}

/** Stores the server's answer to queued actions, ahead of any fetch that began before them. */
export async function storeManifest(runId: string, manifest: Manifest | null): Promise<void> {
  const hadFetches = queryClient.isFetching({ queryKey: ['runs'] }) > 0;
  await queryClient.cancelQueries({ queryKey: ['runs'] });
  queryClient.setQueryData(getManifestQuery(runId).queryKey, manifest);
  queryClient.setQueryData(runsQuery.queryKey, (runs) =>
    runs?.flatMap((run) => {
      if (run.id !== runId) return [run];
      return manifest ? [{ ...run, status: manifest.status, started_at: manifest.started_at }] : [];
    }),
  );
  if (hadFetches) void queryClient.invalidateQueries({ queryKey: ['runs'] });
}

/** Passenger names stay on the phone only while their run is on the driver's list. */
export function removeOtherManifests(listedRunIds: string[]): void {
  queryClient.removeQueries({
    queryKey: ['runs', 'manifest'],
    type: 'inactive',
    predicate: ({ queryKey }) => !listedRunIds.includes(queryKey[2] as string),
  });
}
