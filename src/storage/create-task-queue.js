/** Returns `enqueueTask(task)`, which runs `task` after every earlier task has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
