import type { Unsubscribe } from '../../types/device';
import type { AppStore, RootState } from '../createStore';
import { getBackoffDelayMs } from './backoff';

interface Worker<Task, Result> {
  /** Runs on every state change while the worker is idle, so it must be cheap. */
  findTask(state: RootState): Task | undefined;
  /** A rejection makes the worker back off and then look for a task again. */
  runTask(task: Task): Promise<Result>;
  /** Not called once the worker has stopped, when the state may be another account's. */
  onResult(result: Result, task: Task): void;
}

/** Runs the tasks that the state calls for, one at a time. */
export function startWorker<Task, Result>(
  store: AppStore,
  { findTask, runTask, onResult }: Worker<Task, Result>,
): Unsubscribe {
  let isStopped = false;
  let isBusy = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function resumeWorker(): void {
    isBusy = false;
    startNextTask();
  }

  function startNextTask(): void {
    const task = isBusy || isStopped ? undefined : findTask(store.getState());
    if (task === undefined) {
      return;
    }
    isBusy = true;
    runTask(task).then(
      result => {
        if (!isStopped) {
          failureCount = 0;
          onResult(result, task);
          resumeWorker();
        }
      },
      () => {
        if (!isStopped) {
          failureCount += 1;
          retryTimer = setTimeout(resumeWorker, getBackoffDelayMs(failureCount));
        }
      },
    );
  }

  const unsubscribe = store.subscribe(startNextTask);
  startNextTask();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
