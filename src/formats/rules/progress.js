const LINES_PER_STEP = 128;
const LONG_LINE_LENGTH = 256;

/** Whether to yield after parsing `lineText`, the line at `index`. */
export function isStepEnd(index, lineText) {
  return index % LINES_PER_STEP === 0 || lineText.length > LONG_LINE_LENGTH;
}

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
