import { sql } from '../database/database';
import type { Metrics } from '../http/metrics';
import type { Dependencies, JobName, JobRunner } from '../services';
import { JOBS } from './jobs';

const RETRY_AFTER_FAILURE_SECONDS = 5;

function ignoreLoggedError(): void {}

/**
 * Tables are the only queue: each job claims its due rows with row locks, so any number of servers
 * may run it. A periodic sweep finds work that a crashed server or a console edit left behind.
 */
export function createJobRunner(
  dependencies: Dependencies,
  metrics: Metrics,
  jobs = JOBS,
): JobRunner {
  const latestPasses = new Map<JobName, Promise<void>>();
  const waitingPasses = new Map<JobName, Promise<void>>();
  const timers = new Map<JobName, NodeJS.Timeout>();
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runPass(name: JobName): Promise<void> {
    waitingPasses.delete(name);
    const endTimer = metrics.jobDuration.startTimer({ job: name });
    try {
      let hasMore = true;
      while (hasMore && !signal.aborted) {
        hasMore = (await jobs[name].runBatch(dependencies, signal)) === true;
      }
      endTimer({ outcome: 'succeeded' });
    } catch (error) {
      endTimer({ outcome: 'failed' });
      dependencies.logger.error({ err: error, job: name }, 'job failed');
      throw error;
    }
  }

  function run(name: JobName): Promise<void> {
    const waitingPass = waitingPasses.get(name);
    if (waitingPass) return waitingPass;

    const pass = (latestPasses.get(name) ?? Promise.resolve()).then(() => runPass(name));
    waitingPasses.set(name, pass);
    latestPasses.set(name, pass.catch(ignoreLoggedError));
    return pass;
  }

  async function runSweep(name: JobName): Promise<void> {
    let delaySeconds = jobs[name].intervalSeconds;
    try {
      await run(name);
      await dependencies.db.query(sql`
        insert into job_status (name, succeeded_at) values (${name}, get_current_time())
        on conflict (name) do update set succeeded_at = excluded.succeeded_at`);
    } catch {
      delaySeconds = Math.min(delaySeconds, RETRY_AFTER_FAILURE_SECONDS);
    }
    if (signal.aborted) return;
    const timer = setTimeout(() => void runSweep(name), delaySeconds * 1000);
    timers.set(name, timer);
  }

  function startSweeps(): void {
    for (const name of Object.keys(jobs) as JobName[]) void runSweep(name);
  }

  async function stop(): Promise<void> {
    stopController.abort();
    for (const timer of timers.values()) clearTimeout(timer);
    await Promise.all(latestPasses.values());
  }

  return { run, wake: (name) => void run(name).catch(ignoreLoggedError), startSweeps, stop };
}
