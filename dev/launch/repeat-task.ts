/** Runs `task` on a fixed interval, never concurrently. `stop` waits for a run in flight. */
export function repeatTask(
  task: () => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
) {
  let pendingRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    pendingRun ??= task()
      .catch(onError)
      .finally(() => (pendingRun = undefined));
  }, intervalMs);

  async function stop(): Promise<void> {
    clearInterval(timer);
    await pendingRun;
  }

  return { stop };
}
