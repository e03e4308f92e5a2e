/** Returns a function that runs `task`. A call during a run joins that run, and starts no other. */
export function createSingleFlight<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<void>,
): (...args: Arguments) => Promise<void> {
  let activeRun: Promise<void> | null = null;
  return (...args) => {
    activeRun ??= task(...args).finally(() => {
      activeRun = null;
    });
    return activeRun;
  };
}
