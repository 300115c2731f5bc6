export type TaskQueue = {
  /** Starts task once all earlier tasks have settled. A task that awaits runTask deadlocks. */
  runTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
};

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = tail.then(task);
      // The caller receives the rejection through result; later tasks still run.
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
