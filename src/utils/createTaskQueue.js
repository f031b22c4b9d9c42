/**
 * @returns {(task: () => Promise<*>) => Promise<*>} a function that runs each
 *   task after the earlier ones have settled, and returns the task's result
 */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    // The caller handles the rejection; the queue continues with the next task.
    queueTail = result.catch(() => {});
    return result;
  };
}
