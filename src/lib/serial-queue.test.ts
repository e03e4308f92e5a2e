import { createSerialQueue } from './serial-queue';

it('starts no task while an earlier one is pending', async () => {
  jest.useFakeTimers();
  const enqueueTask = createSerialQueue();
  const secondTask = jest.fn();

  void enqueueTask(() => new Promise((resolve) => setTimeout(resolve, 100)));
  void enqueueTask(secondTask);
  await jest.advanceTimersByTimeAsync(99);

  expect(secondTask).not.toHaveBeenCalled();
});

it('runs the task after one that rejects', async () => {
  const enqueueTask = createSerialQueue();
  await enqueueTask(() => Promise.reject(new Error('failed'))).catch(() => undefined);

  expect(await enqueueTask(() => 'result')).toBe('result');
});
