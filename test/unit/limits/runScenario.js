// Usage: node BUNDLE SCENARIO_NAME OPTIONS_JSON
// Prints `{outcome, durationMs}`, where `outcome` is the scenario's result or the
// code of its AppError.
import { AppError } from '../../../src/utils/AppError';
import { SCENARIOS } from './scenarios';

function getErrorCode(error) {
  if (error instanceof AppError) {
    return error.code;
  }
  throw error;
}

async function runScenario([name, optionsJson]) {
  const runAction = await SCENARIOS[name](JSON.parse(optionsJson));
  const startedAt = performance.now();
  const outcome = await runAction().catch(getErrorCode);
  const durationMs = Math.round(performance.now() - startedAt);
  console.log(JSON.stringify({ outcome, durationMs }));
}

runScenario(process.argv.slice(2));
