import {
  unstable_NormalPriority as NORMAL_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

const SLICE_DURATION_MS = 30;
const PROGRESS_STEP_COUNT = 10;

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
  let progress;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) {
      return step.value;
    }
    progress = step.value ?? progress;
    if (Date.now() >= deadline) {
      if (progress !== undefined) {
        // Each new value renders the screen, which takes time from the work.
        onProgress?.(
          Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
        );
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

/**
 * Resolves after pending taps and renders. It uses React's scheduler, because on
 * Android a timer waits for the next frame, and stops while the app is hidden.
 * At a lower priority, a stream of renders would starve the work for seconds.
 */
export function yieldToEventLoop() {
  return new Promise(resolve => scheduleCallback(NORMAL_PRIORITY, resolve));
}
