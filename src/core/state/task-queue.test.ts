import { createTaskQueue } from './task-queue';

it('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const secondTask = jest.fn(async () => {});
  void enqueueTask(() => new Promise((resolve) => setTimeout(resolve, 100)));
  void enqueueTask(secondTask);

  await jest.advanceTimersByTimeAsync(99);
  expect(secondTask).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(secondTask).toHaveBeenCalledTimes(1);
});

it('continues after a task rejects', async () => {
  const enqueueTask = createTaskQueue();
  await expect(
    enqueueTask(() => Promise.reject(new Error('failed')))
  ).rejects.toThrow('failed');

  expect(await enqueueTask(async () => 'done')).toBe('done');
});
