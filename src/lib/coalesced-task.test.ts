import { createCoalescedTask } from './coalesced-task';

function startSlowTask() {
  jest.useFakeTimers();
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const runTask = createCoalescedTask(task);
  runTask();
  return { task, runTask };
}

it('starts no second run while one is in progress', () => {
  const { task, runTask } = startSlowTask();

  runTask();

  expect(task).toHaveBeenCalledTimes(1);
});

it('merges the calls made during a run into one further run', async () => {
  const { task, runTask } = startSlowTask();

  runTask();
  runTask();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});
