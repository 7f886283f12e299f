import type { Run } from '@shuttle/domain/contract/runs';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnectivity } from '../../api/connectivity';
import { shareLocationFor } from './location-sharing';
import { getManifestQuery, removeOtherManifests, useRuns } from './run-queries';
import { sendQueues } from './send-queues';

const RETRY_INTERVAL_MS = 5000;

/** Only the latest started run counts, so finishing it never resumes sharing for a forgotten one. */
function findActiveRunId(runs: Run[]): string | null {
  const getStartMs = (run: Run) => Date.parse(run.started_at ?? run.departs_at);
  const [latest] = runs
    .filter((run) => run.started_at !== null)
    .sort((first, second) => getStartMs(second) - getStartMs(first));
  return latest?.status === 'in_progress' ? latest.id : null;
}

/** Keeps the day's passenger lists saved, the queues moving, and location sharing true to the runs. */
export function useDriverSync(): void {
  const { query, runs } = useRuns();
  const openRuns =
    runs?.filter((run) => run.status === 'scheduled' || run.status === 'in_progress') ?? [];
  useQueries({ queries: openRuns.map((run) => getManifestQuery(run.id)) });

  const listedRuns = query.data;
  useEffect(() => {
    if (listedRuns) removeOtherManifests(listedRuns.map((run) => run.id));
  }, [listedRuns]);

  const activeRunId = runs && findActiveRunId(runs);
  useEffect(() => {
    if (activeRunId === undefined) return undefined;
    void shareLocationFor(activeRunId);
    // The system may have stopped the task, and Android restarts it only from the foreground.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void shareLocationFor(activeRunId);
    });
    return () => listener.remove();
  }, [activeRunId]);

  useEffect(() => {
    void sendQueues();
    const timer = setInterval(sendQueues, RETRY_INTERVAL_MS);
    const unsubscribe = useConnectivity.subscribe((state, previous) => {
      if (state.isServerReachable && !previous.isServerReachable) void sendQueues();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
}
