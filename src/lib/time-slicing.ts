/** Half a display frame, which leaves the other half for the unit of work that overruns it. */
const SLICE_DURATION_MS = 8;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was aborted through its signal');
}

interface TimeSlicer {
  isSliceOver: () => boolean;
  /** Lets timers, events and renders run. Rejects when the signal was aborted meanwhile. */
  startNextSlice: () => Promise<void>;
}

export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();
  return {
    isSliceOver: () => performance.now() - sliceStartMs >= SLICE_DURATION_MS,
    async startNextSlice() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
      sliceStartMs = performance.now();
    },
  };
}

/** Runs a generator that yields often to its end, without blocking the interface. */
export async function runTimeSliced<Result>(
  generator: Generator<void, Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const slicer = createTimeSlicer(signal);
  let iteration = generator.next();
  while (!iteration.done) {
    if (slicer.isSliceOver()) await slicer.startNextSlice();
    iteration = generator.next();
  }
  return iteration.value;
}
