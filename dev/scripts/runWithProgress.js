const REPORT_INTERVAL_MS = 5000;

/**
 * Runs `task`, printing the title of each step that it reports, and every few
 * seconds the elapsed time with the latest detail.
 * @param {(onProgress: (step: {title: string, detail: string}) => void) => Promise} task
 */
export async function runWithProgress(task) {
  const startedAt = Date.now();
  let currentStep = { title: '', detail: '' };
  const timer = setInterval(() => {
    const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
    console.log(`  ${elapsedSeconds} s  ${currentStep.detail}`);
  }, REPORT_INTERVAL_MS);

  try {
    return await task(step => {
      if (step.title !== currentStep.title) {
        console.log(`${step.title}…`);
      }
      currentStep = step;
    });
  } finally {
    clearInterval(timer);
  }
}
