import { startCountdown } from './timers';

function runCountdown(durationSec: number, elapsedMs: number) {
  jest.useFakeTimers();
  const callbacks = { onTick: jest.fn(), onEnd: jest.fn() };
  startCountdown(durationSec, callbacks);
  jest.advanceTimersByTime(elapsedMs);
  return callbacks;
}

it('reports each remaining second above zero', () => {
  expect(runCountdown(3, 10_000).onTick.mock.calls).toEqual([[2], [1]]);
});

it('ends a countdown once', () => {
  expect(runCountdown(3, 10_000).onEnd).toHaveBeenCalledTimes(1);
});
