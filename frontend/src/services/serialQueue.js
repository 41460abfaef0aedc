/** Returns `runInOrder(task)`, which starts `task` once the earlier ones have settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function runInOrder(task) {
    const result = lastTask.then(task);
    // Only its own caller learns of a failure.
    lastTask = result.catch(() => {});
    return result;
  };
}
