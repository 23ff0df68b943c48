import { Mutex } from 'async-mutex';
import { memoize } from 'lodash-es';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type TaskKind =
  | 'import'
  | 'convert'
  | 'delete'
  | 'index'
  | 'languagePack'
  | 'backup'
  | 'upload'
  | 'bookDownload'
  | 'catalogDownload'
  | 'article';

export type TaskStatus = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

export interface TaskProgress {
  /** In the task's own unit, such as files or bytes. */
  completedCount: number;
  totalCount: number;
  /** The name of the item in progress, as the user knows it. */
  itemName?: string;
}

export interface TaskContext {
  signal: AbortSignal;
  reportProgress(progress: TaskProgress): void;
}

/** What a task that adds a book tells the user. */
export interface TaskResult {
  bookId: string;
  note?: string;
}

export interface TaskDefinition {
  kind: TaskKind;
  /** Lets a screen find the task that works on one of its items. */
  key?: string;
  /** What the task works on, as the user knows it, such as a book title. */
  subject: string;
  runTask(context: TaskContext): Promise<TaskResult | void>;
}

export interface Task extends TaskDefinition {
  id: number;
  status: TaskStatus;
  progress: TaskProgress | null;
  /** What `runTask` threw, if the status is `failed`. */
  error?: unknown;
  /** What `runTask` returned, if the status is `done`. */
  result?: TaskResult;
}

export interface TaskQueue {
  store: StoreApi<{ tasks: Task[] }>;
  /** Resolves with the task in its final status, and never rejects. */
  enqueueTask(definition: TaskDefinition): Promise<Task>;
  /** Lists a task that failed in an earlier process, so that it can be retried. */
  addFailedTask(definition: TaskDefinition, error: unknown): void;
  cancelTask(taskId: number): void;
  /** Replaces a failed or cancelled task with a new run of its definition. */
  retryTask(task: Task): Promise<Task>;
  clearFinishedTasks(): void;
}

export function isTaskActive({ status }: Task): boolean {
  return status === 'queued' || status === 'running';
}

export function getTaskFraction({ progress }: Task): number {
  return progress?.totalCount ? Math.min(1, progress.completedCount / progress.totalCount) : 0;
}

export function isTaskRetryable({ status }: Task): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Tasks of one kind run in order. Tasks of different kinds run concurrently. */
export function createTaskQueue(): TaskQueue {
  const store = createStore<{ tasks: Task[] }>(() => ({ tasks: [] }));
  const abortControllers = new Map<number, AbortController>();
  const getKindMutex = memoize((_kind: TaskKind) => new Mutex());
  let nextTaskId = 1;

  function updateTask(taskId: number, changes: Partial<Task>): void {
    store.setState(({ tasks }) => ({
      tasks: tasks.map(task => (task.id === taskId ? { ...task, ...changes } : task)),
    }));
  }

  async function executeTask(task: Task, signal: AbortSignal): Promise<Partial<Task>> {
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    updateTask(task.id, { status: 'running' });
    try {
      const result = await task.runTask({
        signal,
        reportProgress: progress => updateTask(task.id, { progress }),
      });
      return { status: 'done', result: result ?? undefined };
    } catch (error) {
      return signal.aborted ? { status: 'cancelled' } : { status: 'failed', error };
    }
  }

  async function enqueueTask(definition: TaskDefinition): Promise<Task> {
    const task: Task = { ...definition, id: nextTaskId++, status: 'queued', progress: null };
    const abortController = new AbortController();
    abortControllers.set(task.id, abortController);
    store.setState(({ tasks }) => ({ tasks: [...tasks, task] }));

    const outcome = await getKindMutex(task.kind).runExclusive(() =>
      executeTask(task, abortController.signal),
    );
    abortControllers.delete(task.id);
    updateTask(task.id, outcome);
    return { ...task, ...outcome };
  }

  function addFailedTask(definition: TaskDefinition, error: unknown): void {
    const task: Task = { ...definition, id: nextTaskId++, status: 'failed', progress: null, error };
    store.setState(({ tasks }) => ({ tasks: [...tasks, task] }));
  }

  function cancelTask(taskId: number): void {
    abortControllers.get(taskId)?.abort();
    if (store.getState().tasks.some(task => task.id === taskId && task.status === 'queued')) {
      updateTask(taskId, { status: 'cancelled' });
    }
  }

  function retryTask({ id, kind, key, subject, runTask }: Task): Promise<Task> {
    store.setState(({ tasks }) => ({ tasks: tasks.filter(task => task.id !== id) }));
    return enqueueTask({ kind, key, subject, runTask });
  }

  function clearFinishedTasks(): void {
    store.setState(({ tasks }) => ({ tasks: tasks.filter(isTaskActive) }));
  }

  return { store, enqueueTask, addFailedTask, cancelTask, retryTask, clearFinishedTasks };
}
