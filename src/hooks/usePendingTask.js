import { useState } from 'react';

/**
 * @returns {[boolean, (task: Promise<*>) => Promise<*>]} whether a task is
 *   pending, and the function that tracks one and returns its result
 */
export default function usePendingTask() {
  const [isPending, setIsPending] = useState(false);

  function trackTask(task) {
    setIsPending(true);
    return task.finally(() => setIsPending(false));
  }

  return [isPending, trackTask];
}
