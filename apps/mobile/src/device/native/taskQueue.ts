/** Returns a function that starts each task when the previous one has settled. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let previousTask = Promise.resolve();
  return (task) => {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
