import { createTimerGroup } from './timers';

type Task = () => void;

/** Returns a function that runs at most one task per key in `intervalMs`. Of the tasks in between, the last one is deferred. */
export function createThrottle(intervalMs: number, closeSignal: AbortSignal): (key: string, runTask: Task) => void {
  const timers = createTimerGroup();
  const deferredTasks = new Map<string, Task>();

  function runDeferredTask(key: string): void {
    const runTask = deferredTasks.get(key);
    if (!runTask || timers.isRunning(key) || closeSignal.aborted) return;
    deferredTasks.delete(key);
    timers.startTimer(key, intervalMs, () => runDeferredTask(key));
    runTask();
  }

  closeSignal.addEventListener('abort', timers.cancelAllTimers);
  return (key, runTask) => {
    deferredTasks.set(key, runTask);
    runDeferredTask(key);
  };
}
