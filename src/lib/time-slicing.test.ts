import { runTimeSliced } from './time-slicing';

let elapsedMs = 0;

/** Takes 100 ms of the mocked clock, and yields every millisecond. */
function* simulateWork() {
  for (; elapsedMs < 100; elapsedMs++) yield;
  return 'result';
}

beforeEach(() => {
  elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

it('resolves with the result of the generator', async () => {
  expect(await runTimeSliced(simulateWork())).toBe('result');
});

it('lets a timer run after 8 ms of work', async () => {
  const timerTimeMs = new Promise((resolve) => setTimeout(() => resolve(elapsedMs), 0));

  await runTimeSliced(simulateWork());

  expect(await timerTimeMs).toBe(8);
});

it('stops at the end of the slice in which it is aborted', async () => {
  const controller = new AbortController();
  const run = runTimeSliced(simulateWork(), controller.signal);

  controller.abort();

  await expect(run).rejects.toThrow('aborted');
  expect(elapsedMs).toBe(8);
});
