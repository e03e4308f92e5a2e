/**
 * Returns a function that runs `task`, never twice at once. All the calls made during a run cause
 * one further run. `task` must not reject.
 */
export function createCoalescedTask(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
