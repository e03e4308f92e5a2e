import { act } from '@testing-library/react-native';

/** React applies the effects of an `act` call only when it ends, so time passes in steps. */
const STEP_MS = 250;

/** Runs the fake timers of the next `durationMs`, with every promise and render that follows. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}
