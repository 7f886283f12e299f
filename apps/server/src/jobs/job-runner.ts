import { sql } from '../database/database';
import type { Metrics } from '../http/metrics';
import type { Dependencies, JobName, JobRunner } from '../services';
import { JOBS } from './jobs';

function ignoreLoggedError(): void {}

/**
 * Tables are the only queue: each job claims its due rows with row locks, so any number of servers
 * may run it. A periodic sweep finds work that a crashed server or a console edit left behind.
 */
export function createJobRunner(dependencies: Dependencies, metrics: Metrics): JobRunner {
  const latestPasses = new Map<JobName, Promise<void>>();
  const waitingPasses = new Map<JobName, Promise<void>>();
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  async function runPass(name: JobName): Promise<void> {
    waitingPasses.delete(name);
    const endTimer = metrics.jobDuration.startTimer({ job: name });
    try {
      let hasMore = true;
      while (hasMore && !isStopped) hasMore = (await JOBS[name].runBatch(dependencies)) === true;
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

  async function sweep(name: JobName): Promise<void> {
    await run(name);
    await dependencies.db.query(sql`
      insert into job_status (name, succeeded_at) values (${name}, get_current_time())
      on conflict (name) do update set succeeded_at = excluded.succeeded_at`);
  }

  function startSweeps(): void {
    for (const name of Object.keys(JOBS) as JobName[]) {
      const startSweep = () => void sweep(name).catch(ignoreLoggedError);
      timers.push(setInterval(startSweep, JOBS[name].intervalSeconds * 1000));
      startSweep();
    }
  }

  async function stop(): Promise<void> {
    isStopped = true;
    for (const timer of timers) clearInterval(timer);
    await Promise.all(latestPasses.values());
  }

  return { run, wake: (name) => void run(name).catch(ignoreLoggedError), startSweeps, stop };
}
