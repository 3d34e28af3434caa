type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    // A rejection reaches its own caller and does not block the next task.
    const nextTask = lastTask.then(task, task);
    lastTask = nextTask;
    return nextTask;
  };
}
