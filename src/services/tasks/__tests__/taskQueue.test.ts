import { createTaskQueue } from '../taskQueue';

it('replaces a failed task with its retry', async () => {
  const queue = createTaskQueue();
  const runTask = jest.fn().mockRejectedValueOnce(new Error('First run'));
  const failedTask = await queue.enqueueTask({ kind: 'index', subject: 'Books', runTask });

  await queue.retryTask(failedTask);

  expect(queue.store.getState().tasks).toMatchObject([{ subject: 'Books', status: 'done' }]);
});

it('clears finished tasks and keeps active ones', async () => {
  const queue = createTaskQueue();
  await queue.enqueueTask({ kind: 'index', subject: 'Finished', runTask: async () => {} });
  void queue.enqueueTask({
    kind: 'index',
    subject: 'Active',
    runTask: () => new Promise(() => {}),
  });

  queue.clearFinishedTasks();

  expect(queue.store.getState().tasks).toMatchObject([{ subject: 'Active' }]);
});
