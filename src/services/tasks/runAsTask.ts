import type { TaskContext, TaskDefinition, TaskQueue } from './taskQueue';

/** Resolves with the result of `runTask`, or with null if it is cancelled. It rejects if it fails. */
export async function runAsTask<Result>(
  taskQueue: TaskQueue,
  description: Pick<TaskDefinition, 'kind' | 'subject'>,
  runTask: (context: TaskContext) => Promise<Result>,
): Promise<Result | null> {
  let result: Result | null = null;
  const task = await taskQueue.enqueueTask({
    ...description,
    async runTask(context) {
      result = await runTask(context);
    },
  });
  if (task.status === 'failed') {
    throw task.error;
  }
  return result;
}
