const SLICE_DURATION_MS = 30;

/**
 * Long work is written once, as a generator that yields between small steps.
 * This runs it to the end, and lets the UI render and handle taps in between.
 * @template Result
 * @param {Generator<number|undefined, Result>} steps - may yield its progress, from 0 to 1
 * @param {{onProgress?: (progress: number) => void}} [options]
 * @returns {Promise<Result>}
 */
export async function runInSlices(steps, { onProgress } = {}) {
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) {
      return step.value;
    }
    if (Date.now() >= deadline) {
      if (step.value !== undefined) {
        onProgress?.(step.value);
      }
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
}

/** Runs the same kind of generator synchronously. */
export function runToCompletion(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
