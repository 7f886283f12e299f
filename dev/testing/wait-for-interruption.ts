const INTERRUPTED_EXIT_CODE = 130;

/** Resolves to an exit code on a signal or an uncaught error, which would otherwise skip cleanup. */
export function waitForInterruption(): Promise<number> {
  return new Promise((resolve) => {
    process.on('uncaughtException', (error) => {
      console.error(error);
      resolve(1);
    });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });
}
