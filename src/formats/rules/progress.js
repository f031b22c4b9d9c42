export const LINES_PER_STEP = 128;

/** Runs the generator `steps`, and maps its progress onto `start` to `end`. */
export function* scaleProgress(steps, start, end) {
  let step = steps.next();
  while (!step.done) {
    yield step.value === undefined
      ? undefined
      : start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
